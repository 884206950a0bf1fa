import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

const MAX_FONT_SCALE = 1.2;
const MIN_ROW_WIDTH = 360;

/** The floating bar that names the measure tool and closes it. */
export default function MeasureHeader({ title, onClose }) {
  const top = useSafeAreaInsets().top + 8;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_ROW_WIDTH;
  return (
    <View style={[styles.bar, { top, backgroundColor: useColors().surface }]}>
      <IconButton isPlain icon="close" label="Close Measure" onPress={onClose} />
      <View style={[styles.text, !isStacked && styles.row]}>
        <Text role="heading" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Tap to add, drag to move
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    paddingRight: 16,
    borderRadius: RADII.pill,
    ...FLOATING_SHADOW,
  },
  text: { flex: 1, paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
