import { StyleSheet, useWindowDimensions, View } from 'react-native';

import HatchSwatch from '../../huntFish/components/HatchSwatch';
import { HUNTING_STATUSES } from '../../huntFish/services/huntingRules';
import { listMarkerIds } from '../../markers/getMarkerId';
import MarkerBadge from '../../markers/MarkerBadge';
import { MARKER_STYLES } from '../../markers/markerStyles';
import Text from '../../ui/Text';
import { TRACK_STYLES } from '../trackStyles';
import TrackSwatch from './TrackSwatch';

const MIN_COLUMN_WIDTH = 135;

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

/** The markers, lines or hatches of `layerId`, in two columns where the text size allows. */
export default function LayerLegend({ layerId }) {
  const minWidth = MIN_COLUMN_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <View style={styles.legend}>
      {listLegendEntries(layerId).map(({ label, swatch }) => (
        <View key={label} style={[styles.entry, { minWidth }]}>
          {swatch}
          <Text variant="secondary" color="text" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  entry: {
    width: '50%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 4,
  },
  label: { flex: 1 },
});
