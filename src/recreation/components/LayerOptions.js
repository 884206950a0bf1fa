import { StyleSheet, View } from 'react-native';

import { useApp } from '../../app/useApp';
import HatchSwatch from '../../huntFish/components/HatchSwatch';
import HuntFishFilter from '../../huntFish/components/HuntFishFilter';
import { HUNTING_STATUSES } from '../../huntFish/services/huntingRules';
import { listMarkerIds } from '../../markers/getMarkerId';
import MarkerBadge from '../../markers/MarkerBadge';
import { MARKER_STYLES } from '../../markers/markerStyles';
import Button from '../../ui/Button';
import { TRACK_STYLES } from '../services/trackStyles';
import Legend from './Legend';
import ShowRegionButton from './ShowRegionButton';
import TrackSwatch from './TrackSwatch';

function listLegendEntries(layerId) {
  if (layerId === 'tracks') {
    return Object.values(TRACK_STYLES).map((trackStyle) => ({
      label: trackStyle.label,
      swatch: <TrackSwatch trackStyle={trackStyle} />,
    }));
  }
  const markerEntries = listMarkerIds(layerId).map((markerId) => ({
    label: MARKER_STYLES[markerId].label,
    swatch: <MarkerBadge markerId={markerId} size={30} />,
  }));
  if (layerId !== 'huntFish') return markerEntries;

  const areaEntries = Object.values(HUNTING_STATUSES).map((status) => ({
    label: status.legendLabel,
    swatch: <HatchSwatch status={status} />,
  }));
  return [...markerEntries, ...areaEntries.reverse()];
}

/** The legend and controls under a recreation layer's row of the Layers panel. */
export default function LayerOptions({ layerId }) {
  const { map } = useApp();
  return (
    <View style={styles.options}>
      <Legend entries={listLegendEntries(layerId)} />
      {layerId === 'huntFish' && (
        <View>
          <HuntFishFilter />
          <Button
            variant="secondary"
            icon="list"
            label="List access points"
            onPress={() => map.openSheet('huntFishList')}
          />
        </View>
      )}
      {layerId === 'riverCoast' && <ShowRegionButton />}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: 12, paddingBottom: 12 } });
