import { MAX_VERTEX_COUNT, MIN_CLOSED_VERTEX_COUNT } from './routeGeometry';
import { findNearestPointIndex, projectToPoint, unprojectPoint } from './screenPoints';

// Smaller than the radius of a drag, so a tap can still add a vertex close to another.
const TAP_RADIUS = 14;

/** Adds a vertex to the drawing, or tells the user that it is at the vertex limit. */
export function addVertexOrWarn({ routes, toast }, position, index) {
  if (routes.drawing.addVertex(position, index)) return;
  toast.show(`A route can have up to ${MAX_VERTEX_COUNT} points.`);
}

/** Returns the screen point of every vertex of the drawing. */
export function listVertexPoints({ routes, map }) {
  const { vertices } = routes.drawing.store.getState().shape;
  const mapState = map.store.getState();
  return vertices.map((vertex) => projectToPoint(vertex, mapState));
}

/** Returns the handlers of `useVertexGesture`, which edit the drawing or call `onSelectVertex`. */
export function createDrawingInput(app, onSelectVertex) {
  const { map } = app;
  const { drawing } = app.routes;
  const unproject = (point) => unprojectPoint(point, map.store.getState());

  function handleTap(point) {
    const { vertices, closed } = drawing.store.getState().shape;
    const index = findNearestPointIndex(listVertexPoints(app), point, TAP_RADIUS);
    const canClose = !closed && vertices.length >= MIN_CLOSED_VERTEX_COUNT;
    if (index === -1) addVertexOrWarn(app, unproject(point));
    else if (index === 0 && canClose) drawing.toggleClosed();
    else onSelectVertex(index);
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
