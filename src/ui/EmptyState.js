import { StyleSheet, View } from 'react-native';

import IconTile from './IconTile';
import Text from './Text';

/** A centred icon, title and message for an empty or failed view. `children` are its actions. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        {title && (
          <Text role="heading" weight="semibold" style={styles.title}>
            {title}
          </Text>
        )}
        {message && (
          <Text color="secondaryText" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 16, paddingHorizontal: 16, paddingVertical: 40 },
  text: { gap: 4, maxWidth: 320 },
  title: { fontSize: 18, lineHeight: 24, textAlign: 'center' },
  message: { textAlign: 'center' },
});
