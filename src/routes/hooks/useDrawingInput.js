import { useCallback, useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useApp } from '../../app/useApp';
import { useMapPanGesture } from '../../map/hooks/useMapPanGesture';
import { useMapPressOverride } from '../../map/hooks/useMapPressOverride';
import { useMapState } from '../../map/hooks/useMapState';
import {
  addVertexOrWarn,
  createDrawingInput,
  listVertexPoints,
} from '../services/createDrawingInput';
import { findNearestPointIndex } from '../services/screenPoints';
import { useDrawingState } from './useDrawingState';
import { GRAB_RADIUS, useVertexGesture } from './useVertexGesture';

/** Makes taps and drags on the map edit the drawing. `onSelectVertex(index)` must be stable. */
export function useDrawingInput(onSelectVertex) {
  const app = useApp();
  const shape = useDrawingState((state) => state.shape);
  const viewport = useMapState((state) => state.viewport);
  const size = useMapState((state) => state.size);
  const vertexPoints = useSharedValue([]);

  useEffect(() => {
    vertexPoints.set(listVertexPoints(app));
    // The points are out of date from the first movement until the viewport settles.
    return app.map.subscribeToMove(() => vertexPoints.set([]));
  }, [app, vertexPoints, shape, viewport, size]);

  const handlers = useMemo(() => createDrawingInput(app, onSelectVertex), [app, onSelectVertex]);
  useMapPanGesture(useVertexGesture(vertexPoints, handlers));

  useMapPressOverride(
    useCallback(
      ({ coordinates, point }) => {
        const isGestureTap = findNearestPointIndex(listVertexPoints(app), point, GRAB_RADIUS) >= 0;
        if (!isGestureTap) addVertexOrWarn(app, coordinates);
      },
      [app],
    ),
  );
}
