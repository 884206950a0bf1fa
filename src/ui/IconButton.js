import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { TOUCH_TARGET } from './theme';
import Touchable from './Touchable';
import { useColors } from './useColors';

/** A round icon button. `isPlain` drops the disc behind the icon. */
export default function IconButton({ icon, label, color, isPlain, style, ...props }) {
  const colors = useColors();
  return (
    <Touchable label={label} {...props} style={[styles.target, style]}>
      <View style={[styles.disc, !isPlain && { backgroundColor: colors.inset }]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
});
