import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { FLOATING_SHADOW, RADII } from './theme';
import Touchable from './Touchable';
import { useColors } from './useColors';

/** A toggle chip. `isFloating` raises it over the map; `children` follow the label. */
export default function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected = false,
  isFloating,
  onPress,
  children,
}) {
  const colors = useColors();
  const foreground = isSelected ? 'onAccent' : 'text';
  const idleBackground = isFloating ? colors.surface : colors.inset;
  return (
    <Touchable
      role="checkbox"
      label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.accent : idleBackground },
        isFloating && FLOATING_SHADOW,
      ]}
    >
      {icon && <Icon name={icon} size={17} color={foreground} />}
      <Text variant="secondary" weight="semibold" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
});
