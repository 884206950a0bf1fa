import Svg, { Rect } from 'react-native-svg';

import { MAP_COLORS } from '../../ui/theme';
import { getAccessType } from '../accessTypes';

const SHAPE = { x: 1, y: 1, width: 18, height: 18, rx: 5 };

/** The fill and outline of the access type with id `accessType`, as the map draws them. */
export default function AccessSwatch({ accessType, size = 20 }) {
  const { fill, outline, isDashed } = getAccessType(accessType);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20">
      <Rect {...SHAPE} fill={MAP_COLORS.halo} />
      <Rect
        {...SHAPE}
        fill={fill}
        fillOpacity={0.5}
        stroke={outline}
        strokeWidth={2}
        strokeDasharray={isDashed ? [5, 2.93] : undefined}
      />
    </Svg>
  );
}
