import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Whether text is so large that a row should stack its columns and drop its thumbnail. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
