import { Text as NativeText, StyleSheet } from 'react-native';

import { FONTS } from './theme';
import { useColors } from './useColors';

const MAX_FONT_SCALES = { screenTitle: 1.3, sheetTitle: 1.4 };

/**
 * Themed text. `variant`: screenTitle, sheetTitle, body, secondary or caption. `color`: a token
 * name or a colour. `weight`: a key of `FONTS`. Nested text must repeat `variant` and `color`.
 */
export default function Text({ variant = 'body', color, weight, isTabular, style, ...props }) {
  const colors = useColors();
  const colorName = color ?? (variant === 'secondary' ? 'secondaryText' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        styles[variant],
        { color: colors[colorName] ?? colorName },
        weight && { fontFamily: FONTS[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  screenTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  sheetTitle: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  tabular: { fontVariant: ['tabular-nums'] },
});
