import { StyleSheet, View } from 'react-native';

import { useColors } from './useColors';

/** Shows `progress`, from 0 to 1. */
export default function ProgressBar({ progress, label, style }) {
  const colors = useColors();
  const percentage = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden' },
  fill: { height: 6, borderRadius: 3 },
});
