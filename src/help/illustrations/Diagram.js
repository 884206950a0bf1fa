import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { getAccessType } from '../../access/accessTypes';
import { FONTS, MAP_COLORS, RADII } from '../../ui/theme';

const [WIDTH, HEIGHT] = [320, 180];

export function DiagramLabel({ textAnchor = 'middle', ...props }) {
  return (
    <SvgText
      fill={MAP_COLORS.ink}
      fontFamily={FONTS.semibold}
      fontSize={13}
      textAnchor={textAnchor}
      {...props}
    />
  );
}

/** The shape `d` in the map's colours for `accessType`. */
export function AccessShape({ accessType, d }) {
  const { fill, outline, isDashed } = getAccessType(accessType);
  return (
    <Path
      d={d}
      fill={fill}
      fillOpacity={0.4}
      stroke={outline}
      strokeWidth={2}
      strokeDasharray={isDashed ? [6, 4] : undefined}
    />
  );
}

/** A fence along the path `d`: a wire with posts. */
export function FenceLine({ d }) {
  const lineProps = { d, fill: 'none', stroke: MAP_COLORS.ink };
  return (
    <>
      <Path {...lineProps} strokeWidth={1} />
      <Path {...lineProps} strokeWidth={7} strokeDasharray={[2, 14]} />
    </>
  );
}

/** A 320 × 180 drawing on the basemap's land colour. `label` describes it to a screen reader. */
export default function Diagram({ label, children }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: MAP_COLORS.land,
  },
});
