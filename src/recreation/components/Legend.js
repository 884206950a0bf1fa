import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Text from '../../ui/Text';

const MIN_COLUMN_WIDTH = 135;

/** Lays out `entries`, each `{ label, swatch }`, in two columns where the text size allows. */
export default function Legend({ entries }) {
  const minWidth = MIN_COLUMN_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <View style={styles.legend}>
      {entries.map(({ label, swatch }) => (
        <View key={label} style={[styles.entry, { minWidth }]}>
          {swatch}
          <Text variant="secondary" color="text" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  entry: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 4 },
  label: { flex: 1 },
});
