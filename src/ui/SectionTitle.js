import { StyleSheet } from 'react-native';

import Text from './Text';

export default function SectionTitle({ children }) {
  return (
    <Text role="heading" variant="secondary" weight="semibold" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 8, paddingHorizontal: 4 } });
