import { useCallback, useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useApp } from '../../app/useApp';
import { useMapPanGesture } from '../../map/hooks/useMapPanGesture';
import { useMapPressOverride } from '../../map/hooks/useMapPressOverride';
import { useMapState } from '../../map/hooks/useMapState';
import {
  addVertexOrWarn,
  createDrawingInput,
  listCurrentHandles,
} from '../services/createDrawingInput';
import { findNearestHandle } from '../services/vertexHandles';
import { useDrawingState } from './useDrawingState';
import { GRAB_RADIUS, useVertexGesture } from './useVertexGesture';

/** Makes taps and drags on the map edit the drawing. `onSelectVertex(index)` must be stable. */
export function useDrawingInput(onSelectVertex) {
  const app = useApp();
  const shape = useDrawingState((state) => state.shape);
  const viewport = useMapState((state) => state.viewport);
  const size = useMapState((state) => state.size);
  const handles = useSharedValue([]);

  useEffect(() => {
    handles.set(listCurrentHandles(app));
    // The handles are out of date from the first movement until the viewport settles.
    return app.map.subscribeToMove(() => handles.set([]));
  }, [app, handles, shape, viewport, size]);

  const input = useMemo(() => createDrawingInput(app, onSelectVertex), [app, onSelectVertex]);
  useMapPanGesture(useVertexGesture(handles, input));

  useMapPressOverride(
    useCallback(
      ({ coordinates, point }) => {
        const isGestureTap = findNearestHandle(listCurrentHandles(app), point, GRAB_RADIUS);
        if (!isGestureTap) addVertexOrWarn(app, coordinates);
      },
      [app],
    ),
  );
}
