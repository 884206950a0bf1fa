import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getToneColors, RADII } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { OUTLINE_SIZE } from '../services/createOutlinePath';

const SIZE = 48;
const MARGIN = 26;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${OUTLINE_SIZE + 2 * MARGIN} ${OUTLINE_SIZE + 2 * MARGIN}`;

/** A decorative tile with the outline of `route`, greyed when the route is hidden. */
export default function RouteThumbnail({ route }) {
  const tone = route.visible ? 'accent' : 'neutral';
  const { foreground, background } = getToneColors(useColors(), tone);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: background }]}>
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        <Path
          d={route.outline}
          fill={route.closed ? foreground : 'none'}
          fillOpacity={0.2}
          stroke={foreground}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: RADII.button } });
