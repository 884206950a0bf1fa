import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

/** A label and its value under a divider. It renders nothing for an empty value. */
export default function FieldRow({ label, value, isTabular }) {
  const colors = useColors();
  const isStacked = useIsLargeText();
  if (value === null || value === undefined || value === '') return null;
  return (
    <View
      accessible
      style={[styles.field, { borderTopColor: colors.border }, !isStacked && styles.row]}
    >
      <Text color="secondaryText" style={[styles.text, !isStacked && styles.label]}>
        {label}
      </Text>
      <Text isTabular={isTabular} style={[styles.text, !isStacked && styles.value]}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: 10, borderTopWidth: 1 },
  row: { flexDirection: 'row', gap: 12 },
  text: { fontSize: 15, lineHeight: 21 },
  label: { width: '33%' },
  value: { flex: 1 },
});
