import { StyleSheet, TextInput, View } from 'react-native';

import Text from './Text';
import { FONTS, RADII, TOUCH_TARGET } from './theme';
import { useColors } from './useColors';

/** A labelled input with its `error` underneath. Other props go to the `TextInput`. */
export default function TextField({ label, error, ...props }) {
  const colors = useColors();
  const colorStyle = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : colors.control,
  };
  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={2}
        {...props}
        style={[styles.input, colorStyle, props.multiline && styles.multiline]}
      />
      {error ? (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: TOUCH_TARGET,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADII.button,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
