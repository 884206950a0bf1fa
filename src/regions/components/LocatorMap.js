import { Circle, Path } from 'react-native-svg';

import newZealandOutline from '../../../assets/new-zealand-outline.json';
import { getBboxCenter } from '../../geo/bbox';
import { MAP_COLORS } from '../../ui/theme';
import { createProjection, createSubpath, listRings } from '../services/thumbnailGeometry';
import ThumbnailFrame from './ThumbnailFrame';

// Square on the ground, and wide enough for the Chatham Islands at 183.5° east.
const COUNTRY_BBOX = [164.2, -48.6, 185, -33];

const project = createProjection(COUNTRY_BBOX);
const COASTLINE_PATH = listRings(newZealandOutline.geometry)
  .map((ring) => createSubpath(ring, project))
  .join('');

/** A thumbnail of the country with a dot at the centre of `bbox`. */
export default function LocatorMap({ bbox }) {
  const [longitude, latitude] = getBboxCenter(bbox);
  const [x, y] = project([(longitude + 360) % 360, latitude]);
  return (
    <ThumbnailFrame>
      <Path d={COASTLINE_PATH} fill={MAP_COLORS.land} stroke={MAP_COLORS.inactive} />
      <Circle
        cx={x}
        cy={y}
        r={8}
        fill={MAP_COLORS.accent}
        stroke={MAP_COLORS.halo}
        strokeWidth={3}
      />
    </ThumbnailFrame>
  );
}
