import { StyleSheet } from 'react-native';

import Text from './Text';

export default function SectionTitle({ children, style }) {
  return (
    <Text role="heading" variant="secondary" weight="semibold" style={[styles.title, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 8, paddingHorizontal: 4 } });
