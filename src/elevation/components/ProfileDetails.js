import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '../../app/useApp';
import { formatLength, formatNumber } from '../../format/formatQuantity';
import Text from '../../ui/Text';
import { useIsLargeText } from '../../ui/useIsLargeText';
import ElevationChart from './ElevationChart';

const FIGURE_LABELS = {
  ascentM: 'Ascent',
  descentM: 'Descent',
  minElevationM: 'Minimum',
  maxElevationM: 'Maximum',
};

/** The totals and chart of a loaded profile. The chart's cursor also moves a dot on the map. */
export default function ProfileDetails({ profile }) {
  const { elevation } = useApp();
  const isLargeText = useIsLargeText();
  const [cursorSample, setCursorSample] = useState(null);

  useEffect(() => {
    elevation.setCursor(cursorSample?.coordinates ?? null);
    return () => elevation.setCursor(null);
  }, [elevation, cursorSample]);

  return (
    <>
      <View style={styles.figures}>
        {Object.entries(FIGURE_LABELS).map(([key, label]) => (
          <View key={key} accessible style={[styles.figure, isLargeText && styles.halfWidth]}>
            <Text weight="semibold" isTabular>{`${formatNumber(profile[key])} m`}</Text>
            <Text variant="secondary">{label}</Text>
          </View>
        ))}
      </View>
      <ElevationChart
        profile={profile}
        cursorSample={cursorSample}
        onCursorChange={setCursorSample}
      />
      <Text variant="secondary" isTabular>
        {cursorSample
          ? `${formatNumber(cursorSample.elevM)} m high, ${formatLength(cursorSample.distM)} along`
          : 'Drag along the chart to follow it on the map.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: { flexGrow: 1 },
  halfWidth: { minWidth: '48%' },
});
