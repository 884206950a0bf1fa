import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { getToneColors } from './theme';
import { useColors } from './useColors';

/** A small label that cannot be pressed. */
export default function Tag({ label, icon, tone = 'neutral' }) {
  const { foreground, background } = getToneColors(useColors(), tone);
  const color = tone === 'neutral' ? 'text' : foreground;
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 8,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
