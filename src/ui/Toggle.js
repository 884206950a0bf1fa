import { StyleSheet, View } from 'react-native';

import { MAP_COLORS, TOUCH_TARGET } from './theme';
import Touchable from './Touchable';
import { useColors } from './useColors';

/** An on/off switch with a full-size touch target, which the platform's switch lacks. */
export default function Toggle({ label, isOn, onChange }) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.control }]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 50, height: 30, padding: 2, borderRadius: 15 },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: MAP_COLORS.halo },
  thumbOn: { alignSelf: 'flex-end' },
});
