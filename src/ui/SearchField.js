import { StyleSheet, TextInput, View } from 'react-native';

import Icon from './Icon';
import IconButton from './IconButton';
import { FONTS, RADII, TOUCH_TARGET } from './theme';
import { useColors } from './useColors';

/** A pill-shaped search input with a clear button. Other props go to the `TextInput`. */
export default function SearchField({ placeholder, value, onChangeText, style, ...props }) {
  const colors = useColors();
  return (
    <View
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      <Icon name="search" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        value={value}
        onChangeText={onChangeText}
        {...props}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          isPlain
          icon="close-circle"
          color="secondaryText"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: 10,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
