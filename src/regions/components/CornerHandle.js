import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FLOATING_SHADOW, MAP_COLORS, TOUCH_TARGET } from '../../ui/theme';

const ACCESSIBILITY_STEP = 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A draggable corner centred at `x`, `y`. It reports each movement as `onMove(corner, [x, y])`. */
export default function CornerHandle({ corner, x, y, onMove }) {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`${corner.yEdge}-${corner.xEdge}-corner`)
        .runOnJS(true)
        .minDistance(0)
        .onChange(({ changeX, changeY }) => onMove(corner, [changeX, changeY])),
    [corner, onMove],
  );

  function moveByStep({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    onMove(corner, [corner.xEdge === 'left' ? -step : step, corner.yEdge === 'top' ? -step : step]);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS does not map the "slider" role to its adjustable trait.
        accessibilityRole="adjustable"
        aria-label={corner.label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={moveByStep}
        style={[styles.target, { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 4,
    borderColor: MAP_COLORS.accent,
    backgroundColor: MAP_COLORS.halo,
    ...FLOATING_SHADOW,
  },
});
