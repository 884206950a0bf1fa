import { StyleSheet } from 'react-native';

import { useApp } from '../../app/useApp';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { TOUCH_TARGET } from '../../ui/theme';
import Touchable from '../../ui/Touchable';

/** Opens the list of access points. It lines up with the title of the layer's row above it. */
export default function HuntFishListButton() {
  const { map } = useApp();
  return (
    <Touchable
      label="List access points"
      onPress={() => map.openSheet('huntFishList')}
      style={styles.button}
    >
      <Icon name="list" size={20} color="accentText" style={styles.icon} />
      <Text variant="secondary" weight="semibold" color="accentText" style={styles.label}>
        List access points
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: -8,
  },
  icon: { marginHorizontal: 10 },
  label: { flexShrink: 1 },
});
