import { ScrollView, StyleSheet } from 'react-native';

import EmptyState from '../ui/EmptyState';
import { useColors } from '../ui/useColors';

/** Fills the screen with a failure. `children` are its actions. */
export default function FailureScreen({ title, message, children }) {
  const colors = useColors();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message}>
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
