import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '../../app/useApp';
import { EMPTY_COLLECTION } from '../../geo/emptyCollection';
import MapSource from '../../map/components/MapSource';
import { useMapState } from '../../map/hooks/useMapState';
import { useDrawingSession, useDrawingState } from '../hooks/useDrawingState';
import { useRouteAccess } from '../hooks/useRouteAccess';
import { useRouteLines } from '../hooks/useRouteLines';
import { createDragFeatures, createShapeFeatures } from '../services/drawingFeatures';
import { listNearbyRouteIds } from '../services/listNearbyRouteIds';
import { listHandleIndexes } from '../services/vertexHandles';
import { createDrawingLayers, STRETCH_LAYERS } from './routeLayerStyles';
import SavedRouteLayers from './SavedRouteLayers';

const SHAPE_LAYERS = createDrawingLayers('drawing', 6);
const DRAG_LAYERS = createDrawingLayers('drawing-drag', 10);

function ShapeLayers() {
  const zoom = useMapState(({ tool, viewport }) => (tool === 'measure' ? viewport.zoom : null));
  const shape = useDrawingState((state) => state.shape);
  const dragIndex = useDrawingSession((state) => state.drag?.index ?? null);
  const handleIndexes = useMemo(
    () => (zoom === null ? null : listHandleIndexes(shape.vertices, zoom)),
    [shape, zoom],
  );
  const data = useMemo(
    () => (handleIndexes ? createShapeFeatures(shape, handleIndexes, dragIndex) : EMPTY_COLLECTION),
    [shape, handleIndexes, dragIndex],
  );
  return <MapSource id="drawing" data={data} layers={SHAPE_LAYERS} />;
}

function DragLayers() {
  const shape = useDrawingState((state) => state.shape);
  const drag = useDrawingSession((state) => state.drag);
  const data = useMemo(() => createDragFeatures(shape, drag), [shape, drag]);
  return <MapSource id="drawing-drag" data={data} layers={DRAG_LAYERS} />;
}

function StretchLayers() {
  const stretchesByCheckId = useStore(
    useApp().routes.accessStore,
    (state) => state.stretchesByCheckId,
  );
  const isDragging = useDrawingSession((state) => state.drag !== null);
  const data = useMemo(() => {
    const stretches = isDragging ? [] : Object.values(stretchesByCheckId).flat();
    const features = stretches.map(({ status, coordinates }) => ({
      type: 'Feature',
      properties: { status },
      geometry: { type: 'LineString', coordinates },
    }));
    return { type: 'FeatureCollection', features };
  }, [stretchesByCheckId, isDragging]);
  return <MapSource id="route-access" data={data} layers={STRETCH_LAYERS} />;
}

function BackgroundAccessCheck({ routeId }) {
  useRouteAccess(routeId, useRouteLines(routeId).lines);
  return null;
}

/** Checks the routes in view, unless the measure tool or a route's sheet runs its own check. */
function NearbyAccessChecks() {
  const routes = useStore(useApp().routes.store, (state) => state.routes);
  const routeIds = useMapState(
    useShallow(({ tool, sheet, viewport }) =>
      tool || sheet?.type === 'route' ? [] : listNearbyRouteIds(routes, viewport),
    ),
  );
  return routeIds.map((routeId) => <BackgroundAccessCheck key={routeId} routeId={routeId} />);
}

/** Saved routes, the drawing, and the access status of their stretches on top. */
export default function RouteLayers() {
  return (
    <>
      <SavedRouteLayers />
      <ShapeLayers />
      <StretchLayers />
      <DragLayers />
      <NearbyAccessChecks />
    </>
  );
}
