import { memo, useCallback } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { getAccessType } from '../../access/accessTypes';
import { useApp } from '../../app/useApp';
import { MARKER_STYLES } from '../../markers/markerStyles';
import { MAP_COLORS } from '../../ui/theme';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { THUMBNAIL_SIZE } from '../services/thumbnailGeometry';
import LocatorMap from './LocatorMap';
import ThumbnailFrame from './ThumbnailFrame';

/** The region's stored access land, tracks and huts, or its location until those are stored. */
function RegionThumbnail({ region }) {
  const { regions } = useApp();
  const loadShapes = useCallback(() => regions.readThumbnail(region.id), [regions, region]);
  const shapes = useAsyncValue(loadShapes);
  if (Object.keys(region.layerVersions).length === 0) return <LocatorMap bbox={region.bbox} />;
  if (!shapes) return <ThumbnailFrame />;

  return (
    <ThumbnailFrame>
      <Rect width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} fill={MAP_COLORS.land} />
      {Object.entries(shapes.accessPaths).map(([accessType, pathData]) => (
        <Path
          key={accessType}
          d={pathData}
          fill={getAccessType(accessType).fill}
          fillOpacity={0.45}
          fillRule="evenodd"
          stroke={getAccessType(accessType).outline}
          strokeOpacity={0.7}
          strokeLinejoin="round"
        />
      ))}
      <Path d={shapes.trackPath} fill="none" stroke={MAP_COLORS.halo} strokeWidth={3} />
      <Path
        d={shapes.trackPath}
        fill="none"
        stroke={MAP_COLORS.ink}
        strokeWidth={1.4}
        strokeDasharray="4 2"
      />
      {shapes.hutPositions.map(([x, y], index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={6}
          fill={MARKER_STYLES.hut.color}
          stroke={MAP_COLORS.halo}
          strokeWidth={2}
        />
      ))}
    </ThumbnailFrame>
  );
}

export default memo(RegionThumbnail);
