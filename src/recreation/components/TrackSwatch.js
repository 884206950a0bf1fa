import Svg, { Line, Rect } from 'react-native-svg';

import { MAP_COLORS } from '../../ui/theme';

/** The line that the map draws for one of `TRACK_STYLES`, on the basemap's ground. */
export default function TrackSwatch({ trackStyle: { color, width, dashes } }) {
  return (
    <Svg aria-hidden width={44} height={26}>
      <Rect width={44} height={26} rx={6} fill={MAP_COLORS.land} />
      <Line
        x1={4}
        y1={13}
        x2={40}
        y2={13}
        stroke={color}
        strokeWidth={width}
        strokeDasharray={dashes.map((length) => length * width)}
      />
    </Svg>
  );
}
