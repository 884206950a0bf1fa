import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays buttons side by side, and wraps them when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
