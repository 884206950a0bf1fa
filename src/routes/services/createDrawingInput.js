import { MAX_VERTEX_COUNT, MIN_CLOSED_VERTEX_COUNT } from './routeGeometry';
import { findNearestHandle, listHandles, unprojectPoint } from './vertexHandles';

// Smaller than the radius of a drag, so a tap can still add a vertex close to another.
const TAP_RADIUS = 14;

/** Adds a vertex to the drawing, or tells the user that it is at the vertex limit. */
export function addVertexOrWarn({ routes, toast }, position, index) {
  if (routes.drawing.addVertex(position, index)) return;
  toast.show(`A route can have up to ${MAX_VERTEX_COUNT} points.`);
}

/** Returns the drawing's handles as the map now shows them. */
export function listCurrentHandles({ routes, map }) {
  return listHandles(routes.drawing.store.getState().shape.vertices, map.store.getState());
}

/** Returns the `input` callbacks of `useVertexGesture`, which edit the drawing or call `onSelectVertex`. */
export function createDrawingInput(app, onSelectVertex) {
  const { map } = app;
  const { drawing } = app.routes;
  const unproject = (point) => unprojectPoint(point, map.store.getState());

  function handleTap(point) {
    const { vertices, closed } = drawing.store.getState().shape;
    const handle = findNearestHandle(listCurrentHandles(app), point, TAP_RADIUS);
    const canClose = !closed && vertices.length >= MIN_CLOSED_VERTEX_COUNT;
    if (!handle) addVertexOrWarn(app, unproject(point));
    else if (handle.index === 0 && canClose) drawing.toggleClosed();
    else onSelectVertex(handle.index);
  }

  return {
    onGrab() {
      map.setPanLocked(true);
      // The camera would otherwise return to its target when the panel changes height.
      map.store.setState({ cameraTarget: null });
    },
    onTap: handleTap,
    onDrag: (index, point) => drawing.dragVertex(index, unproject(point)),
    onDrop: drawing.commitDrag,
    onRelease() {
      drawing.cancelDrag();
      map.setPanLocked(false);
    },
  };
}
