import { StyleSheet, View } from 'react-native';

import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { RADII } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import AccessSwatch from './AccessSwatch';

/** One access type as a map filter. `isExplained` adds what the type means. */
export default function AccessLegendEntry({ accessType, isShown, isExplained, onPress, style }) {
  const colors = useColors();
  const surfaceStyle = isShown
    ? { backgroundColor: colors.inset, borderColor: colors.inset }
    : { borderColor: colors.border };
  return (
    <Touchable
      role="checkbox"
      label={accessType.label}
      accessibilityHint={accessType.summary}
      aria-checked={isShown}
      hitSlop={{ top: 4, bottom: 4 }}
      onPress={onPress}
      style={[styles.entry, surfaceStyle, style]}
    >
      {isShown ? (
        <AccessSwatch accessType={accessType.id} />
      ) : (
        <Icon name="eye-off-outline" size={20} color="secondaryText" />
      )}
      <View style={styles.text}>
        <Text variant="secondary" weight="medium" color={isShown ? 'text' : 'secondaryText'}>
          {accessType.label}
        </Text>
        {isExplained && <Text variant="secondary">{accessType.summary}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  text: { flex: 1 },
});
