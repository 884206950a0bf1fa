import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import Text from '../ui/Text';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '../ui/theme';
import { useColors } from '../ui/useColors';
import { useApp } from './useApp';

const TOAST_DURATION_MS = 3500;

/** Shows the current toast at the top of the screen, clear of sheets and the keyboard. */
export default function ToastHost() {
  const { store, hide } = useApp().toast;
  const toast = useStore(store, (state) => state.toast);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hide, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hide]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + 12 }]}>
      <View role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
        <Text weight="medium" color="surface">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADII.sheet,
    ...FLOATING_SHADOW,
  },
});
