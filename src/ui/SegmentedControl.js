import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { RADII } from './theme';
import Touchable from './Touchable';
import { useColors } from './useColors';

/** Chooses one of a few `options`, each `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.inset, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
          >
            <Text
              variant="secondary"
              weight="semibold"
              color={isSelected ? 'onAccent' : 'text'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  segment: {
    flexGrow: 1,
    minHeight: 40,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 9,
  },
  label: { textAlign: 'center' },
});
