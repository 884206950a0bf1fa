import { StyleSheet, View } from 'react-native';

import { useColors } from './useColors';

export default function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({ divider: { height: 1 } });
