import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import Text from '../../ui/Text';
import { TOUCH_TARGET } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

const STEP_PERCENT = 5;

/** Sets the opacity of access land while it is dragged. */
export default function OpacitySlider() {
  const { preferences } = useApp().layers;
  const colors = useColors();
  const percent = useStore(preferences, (state) => Math.round(state.accessOpacity * 100));
  return (
    <View style={styles.row}>
      <Text variant="secondary">Opacity</Text>
      <Slider
        accessibilityLabel="Opacity of public access areas"
        aria-valuetext={`${percent}%`}
        minimumValue={0}
        maximumValue={100}
        step={STEP_PERCENT}
        tapToSeek
        value={percent}
        onValueChange={(value) => preferences.setState({ accessOpacity: Math.round(value) / 100 })}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.control}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Text variant="secondary" weight="semibold" color="text" isTabular style={styles.value}>
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  slider: { flex: 1, height: TOUCH_TARGET },
  value: { minWidth: 42, textAlign: 'right' },
});
