import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '../../app/useApp';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN, SHEET_MARGIN } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { useBackButton } from '../hooks/useBackButton';
import { useMapState } from '../hooks/useMapState';
import LiveMapCredits from './LiveMapCredits';
import SheetHeader from './SheetHeader';

const HANDLE_HEIGHT = 16;
const MIN_VISIBLE_MAP_HEIGHT = 110;
// The scale bar and attribution, with the margins around them and above the notices.
const CREDITS_HEIGHT = 64;
const MIN_EXPANSION = 48;

/**
 * Returns the resting height and the expanded height, which are equal for short content. There are
 * always two, because an expanded `BottomSheet` does not move when its snap point is removed.
 */
function chooseSnapPoints(naturalHeight, restingLimit, expandedLimit) {
  const expandedHeight = Math.min(naturalHeight, expandedLimit);
  return expandedHeight - restingLimit < MIN_EXPANSION
    ? [expandedHeight, expandedHeight]
    : [restingLimit, expandedHeight];
}

/**
 * A bottom sheet over the map, sized to its content, with the scale bar and attribution above it.
 * It rests at no more than `restingFraction` of the map. `actions` sit beside the Close button;
 * `isDismissible={false}` removes that button and the swipe to close, leaving Android's back.
 */
export default function Sheet({
  restingFraction = 0.58,
  isDismissible = true,
  onClose,
  contentStyle,
  children,
  ...headerProps
}) {
  const { map } = useApp();
  const colors = useColors();
  const topInset = useSafeAreaInsets().top;
  const mapHeight = useMapState((state) => state.size.height);
  const visibleMapHeight = useMapState((state) =>
    Math.max(MIN_VISIBLE_MAP_HEIGHT, state.noticesHeight + CREDITS_HEIGHT),
  );
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const closeSheet = onClose ?? map.closeSheet;
  useBackButton(closeSheet);

  // A swipe ends on the UI thread, so its callback can arrive after another sheet has opened.
  const [mountedSheet] = useState(() => map.store.getState().sheet);
  const handleSwipeClose = () => {
    if (map.store.getState().sheet === mountedSheet) closeSheet();
  };

  const snapPoints = useMemo(
    () =>
      chooseSnapPoints(
        HANDLE_HEIGHT + headerHeight + contentHeight,
        Math.round(mapHeight * restingFraction),
        mapHeight - topInset - visibleMapHeight,
      ),
    [headerHeight, contentHeight, mapHeight, restingFraction, topInset, visibleMapHeight],
  );
  const sheetHeight = contentHeight > 0 ? snapPoints[0] : 0;
  useEffect(() => {
    map.store.setState({ sheetHeight });
    return () => map.store.setState({ sheetHeight: 0 });
  }, [map, sheetHeight]);

  const sheetTop = useSharedValue(mapHeight);
  const creditsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(0, sheetTop.value - mapHeight) }],
  }));

  return (
    <>
      <Animated.View style={[styles.credits, creditsStyle]}>
        <LiveMapCredits />
      </Animated.View>
      <BottomSheet
        accessible={false}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        // Sideways drags belong to the content: sliders, photo strips and charts.
        activeOffsetY={[-8, 8]}
        failOffsetX={[-12, 12]}
        enablePanDownToClose={isDismissible}
        animatedPosition={sheetTop}
        onClose={handleSwipeClose}
        backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
        handleStyle={styles.handle}
        handleIndicatorStyle={[styles.handleIndicator, { backgroundColor: colors.border }]}
      >
        <SheetHeader
          {...headerProps}
          onClose={isDismissible ? closeSheet : null}
          onLayout={({ nativeEvent }) => setHeaderHeight(Math.ceil(nativeEvent.layout.height))}
        />
        {/* A dialog opened from the content would otherwise lose its first tap to the keyboard. */}
        <BottomSheetScrollView testID="sheet-content" keyboardShouldPersistTaps="handled">
          <View
            onLayout={({ nativeEvent }) => setContentHeight(Math.ceil(nativeEvent.layout.height))}
            style={[styles.content, contentStyle]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  credits: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 8,
    pointerEvents: 'none',
  },
  background: { borderRadius: RADII.sheet, ...FLOATING_SHADOW },
  handle: { height: HANDLE_HEIGHT, paddingTop: 8, paddingBottom: 0 },
  handleIndicator: { width: 40, height: 5 },
  content: { gap: 12, paddingHorizontal: SHEET_MARGIN, paddingBottom: 16 },
});
