import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from './theme';
import { useColors } from './useColors';

/** A bar of actions that stays below the list of a `Screen`. */
export default function ScreenFooter({ children }) {
  const colors = useColors();
  const surfaceStyle = { backgroundColor: colors.surface, borderTopColor: colors.border };
  return <View style={[styles.footer, surfaceStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10, borderTopWidth: 1 },
});
