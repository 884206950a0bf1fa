import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import SegmentedControl from '../../ui/SegmentedControl';

const OPTIONS = [
  { value: 'decimal', label: 'Decimal' },
  { value: 'nztm', label: 'NZTM' },
];

export default function CoordinateFormatRow() {
  const { store, setCoordFormat } = useApp().settings;
  const coordFormat = useStore(store, (state) => state.coordFormat);
  return (
    <View style={styles.container}>
      <ListRow
        title="Coordinate format"
        subtitle="Shown, copied and shared first"
        leading={<IconTile icon="locate" />}
      />
      <SegmentedControl
        label="Coordinate format"
        options={OPTIONS}
        value={coordFormat}
        onChange={setCoordFormat}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: 14 } });
