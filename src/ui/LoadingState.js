import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Text from './Text';
import { useColors } from './useColors';

export default function LoadingState({ message }) {
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator color={useColors().accent} />
      <Text variant="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 12, paddingVertical: 32 },
});
