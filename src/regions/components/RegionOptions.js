import { StyleSheet, View } from 'react-native';

import { BASEMAPS, getBasemap } from '../../basemaps/basemapCatalogue';
import SegmentedControl from '../../ui/SegmentedControl';
import Text from '../../ui/Text';

const BASEMAP_OPTIONS = BASEMAPS.filter((basemap) => !basemap.onlineOnly).map((basemap) => ({
  value: basemap.id,
  label: basemap.name,
}));

const TILESET_NOTES = {
  vector: 'Includes Topographic and Default',
  imagery: 'Aerial photos, without labels',
};

function Option({ label, note, ...controlProps }) {
  return (
    <View style={styles.option}>
      <View style={styles.heading}>
        <Text variant="secondary" weight="semibold" color="text">
          {label}
        </Text>
        <Text variant="secondary">{note}</Text>
      </View>
      <SegmentedControl label={label} {...controlProps} />
    </View>
  );
}

/** The detail and basemap of a new region. Online-only basemaps are not offered. */
export default function RegionOptions({ settings, detailLevels, onChange }) {
  const { minZoom, maxZoom, basemapId } = settings;
  const { summary } = detailLevels.find((level) => level.maxZoom === maxZoom);
  return (
    <>
      <Option
        label="Detail"
        note={`${summary} · Zoom ${minZoom}–${maxZoom}`}
        options={detailLevels.map((level) => ({ value: level.maxZoom, label: level.label }))}
        value={maxZoom}
        onChange={(value) => onChange({ maxZoom: value })}
      />
      <Option
        label="Basemap"
        note={TILESET_NOTES[getBasemap(basemapId).tilesetId]}
        options={BASEMAP_OPTIONS}
        value={basemapId}
        onChange={(value) => onChange({ basemapId: value })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
