import { use, useImperativeHandle } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import DialogModal, { CloseHandlerContext } from './DialogModal';
import Text from './Text';
import { RADII, SCREEN_MARGIN, SHEET_MARGIN } from './theme';
import { useColors } from './useColors';

function DialogCard({ title, message, onClose, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useImperativeHandle(use(CloseHandlerContext), () => onClose, [onClose]);
  const marginStyle = {
    marginTop: insets.top + SCREEN_MARGIN,
    marginBottom: insets.bottom + SCREEN_MARGIN,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
    >
      <View style={[styles.card, marginStyle, { backgroundColor: colors.surface }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.text}>
            <Text role="heading" variant="sheetTitle">
              {title}
            </Text>
            {message && <Text color="secondaryText">{message}</Text>}
          </View>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A modal card, open while it is mounted. Android's back button calls `onClose`. */
export default function Dialog(props) {
  const isInsideModal = use(CloseHandlerContext) !== null;
  const card = <DialogCard {...props} />;
  return isInsideModal ? card : <DialogModal>{card}</DialogModal>;
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  card: { width: '100%', maxWidth: 400, flexShrink: 1, borderRadius: RADII.sheet },
  content: { gap: 16, padding: SHEET_MARGIN },
  text: { gap: 8 },
});
