import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { getToneColors, MAP_COLORS, RADII } from './theme';
import { useColors } from './useColors';

/** An icon on a rounded square: white on `color` when given, otherwise tinted by `tone`. */
export default function IconTile({ icon, color, tone = 'accent', size = 40 }) {
  const { foreground, background } = getToneColors(useColors(), tone);
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: color ?? background }]}
    >
      <Icon name={icon} size={size * 0.55} color={color ? MAP_COLORS.halo : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.button, alignItems: 'center', justifyContent: 'center' },
});
