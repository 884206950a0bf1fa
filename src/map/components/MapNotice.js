import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { FLOATING_SHADOW, getToneColors, RADII } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

/** A short message floating on the map. With `onPress` it is a button that ends in `actionLabel`. */
export default function MapNotice({
  icon,
  message,
  tone = 'neutral',
  isBusy,
  actionLabel,
  onPress,
}) {
  const colors = useColors();
  const { foreground, background } =
    tone === 'neutral'
      ? { foreground: colors.text, background: colors.surface }
      : getToneColors(colors, tone);
  const style = [styles.notice, { backgroundColor: background }];
  const textProps = { variant: 'secondary', maxFontSizeMultiplier: 1.3 };
  const content = (
    <>
      {isBusy ? (
        <ActivityIndicator size="small" color={foreground} />
      ) : (
        <Icon name={icon} size={18} color={foreground} />
      )}
      <Text {...textProps} weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Text {...textProps} weight="semibold" color="accentText">
          {actionLabel}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Touchable hitSlop={6} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="status" aria-live="polite" style={[style, styles.passive]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.button,
    ...FLOATING_SHADOW,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1 },
});
