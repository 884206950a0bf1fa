import { ActivityIndicator, StyleSheet } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { RADII, TOUCH_TARGET } from './theme';
import Touchable from './Touchable';
import { useColors } from './useColors';

const VARIANT_TOKENS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accentText' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: null, foreground: 'accentText' },
};

/** A text button. `variant`: primary, secondary, danger or plain. */
export default function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isPill,
  isBusy,
  isDisabled,
  onPress,
  style,
}) {
  const colors = useColors();
  const { background, foreground } = VARIANT_TOKENS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, isPill && styles.pill, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  pill: { borderRadius: RADII.pill },
  label: { flexShrink: 1, textAlign: 'center' },
});
