import { ScrollView, StyleSheet } from 'react-native';

import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import { useColors } from '../ui/useColors';

export default function FailureScreen({ title, message, actionLabel, onAction }) {
  const colors = useColors();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
