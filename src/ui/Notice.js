import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { getToneColors, RADII } from './theme';
import { useColors } from './useColors';

const TONE_ICONS = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message. `title` is a bold lead-in; `children`, such as a button, go underneath. */
export default function Notice({ tone = 'neutral', icon, title, message, style, children }) {
  const { foreground, background } = getToneColors(useColors(), tone);
  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      <View style={styles.row}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={foreground} />
        <Text variant="secondary" color={foreground} aria-live="polite" style={styles.text}>
          {title && (
            <Text variant="secondary" weight="semibold" color={foreground}>
              {title}
            </Text>
          )}
          {title && message && ' '}
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 8, padding: 12, borderRadius: RADII.button },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
