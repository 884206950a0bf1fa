import { StyleSheet, View } from 'react-native';

import { useColors } from './useColors';

export default function Divider({ style }) {
  return <View style={[styles.divider, { backgroundColor: useColors().border }, style]} />;
}

const styles = StyleSheet.create({ divider: { height: 1 } });
