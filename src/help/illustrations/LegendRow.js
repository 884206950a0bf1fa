import { StyleSheet, View } from 'react-native';

import Text from '../../ui/Text';

export default function LegendRow({ symbol, title, text }) {
  return (
    <View accessible style={styles.row}>
      {symbol}
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  text: { flex: 1 },
});
