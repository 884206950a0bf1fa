import { StyleSheet, View } from 'react-native';

import { BASEMAPS, getBasemap } from '../../basemaps/basemapCatalogue';
import SegmentedControl from '../../ui/SegmentedControl';
import Text from '../../ui/Text';

const BASEMAP_OPTIONS = BASEMAPS.filter((basemap) => !basemap.onlineOnly).map((basemap) => ({
  value: basemap.id,
  label: basemap.name,
}));

const TILESET_NOTES = {
  vector: 'One download gives you Topographic and Default',
  imagery: 'Aerial photos, without labels',
};

/** The detail and basemap of a new region. Online-only basemaps are not offered. */
export default function RegionOptions({ settings, detailLevels, onChange }) {
  const { minZoom, maxZoom, basemapId } = settings;
  const { summary } = detailLevels.find((level) => level.maxZoom === maxZoom);
  return (
    <>
      <View style={styles.option}>
        <SegmentedControl
          label="Detail"
          options={detailLevels.map((level) => ({ value: level.maxZoom, label: level.label }))}
          value={maxZoom}
          onChange={(value) => onChange({ maxZoom: value })}
        />
        <Text variant="secondary">{`${summary} · Zoom ${minZoom}–${maxZoom}`}</Text>
      </View>
      <View style={styles.option}>
        <SegmentedControl
          label="Basemap"
          options={BASEMAP_OPTIONS}
          value={basemapId}
          onChange={(value) => onChange({ basemapId: value })}
        />
        <Text variant="secondary">{TILESET_NOTES[getBasemap(basemapId).tilesetId]}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ option: { gap: 4 } });
