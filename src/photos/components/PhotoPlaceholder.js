import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Icon from '../../ui/Icon';
import Text from '../../ui/Text';

export const PLACEHOLDER_MESSAGES = {
  loading: 'Loading photo',
  offline: 'Photo needs a connection',
  failed: 'Photo didn’t load. Tap to try again.',
};
const PLACEHOLDER_ICONS = { offline: 'cloud-offline-outline', failed: 'mci:image-broken-variant' };

/** Fills the frame of a photo whose `status` is loading, offline or failed. */
export default function PhotoPlaceholder({ status, color }) {
  return (
    <View style={styles.placeholder}>
      {status === 'loading' ? (
        <ActivityIndicator color={color} />
      ) : (
        <>
          <Icon name={PLACEHOLDER_ICONS[status]} size={28} color={color} />
          <Text variant="secondary" color={color} maxFontSizeMultiplier={1.5} style={styles.text}>
            {PLACEHOLDER_MESSAGES[status]}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 12 },
  text: { textAlign: 'center' },
});
