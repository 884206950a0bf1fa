import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from './IconButton';
import Text from './Text';
import { SCREEN_MARGIN, TOUCH_TARGET } from './theme';
import { useColors } from './useColors';

/** The padding and spacing of a screen's scrolling content, for a `FlatList` inside `Screen`. */
export const SCREEN_CONTENT_STYLE = {
  gap: 12,
  paddingHorizontal: SCREEN_MARGIN,
  paddingTop: 4,
  paddingBottom: 24,
};

/**
 * A screen with a header. `hasBackButton` marks a pushed screen; `action` ends the header.
 * Children scroll unless `isScrollable` is false, for a screen that brings its own list.
 */
export default function Screen({ title, hasBackButton, action, isScrollable = true, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <View style={[styles.header, hasBackButton ? styles.pushedHeader : styles.rootHeader]}>
        {hasBackButton && (
          <IconButton isPlain icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
        )}
        <Text
          role="heading"
          variant={hasBackButton ? 'sheetTitle' : 'screenTitle'}
          style={hasBackButton ? styles.pushedTitle : styles.rootTitle}
        >
          {title}
        </Text>
        {action}
      </View>
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCREEN_CONTENT_STYLE}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: TOUCH_TARGET + 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    paddingRight: SCREEN_MARGIN,
  },
  rootHeader: { flexWrap: 'wrap', alignContent: 'center', paddingLeft: SCREEN_MARGIN },
  pushedHeader: { paddingLeft: 4 },
  rootTitle: { flexGrow: 1 },
  pushedTitle: { flex: 1 },
});
