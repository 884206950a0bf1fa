import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createPersistedStore } from '../../app/createPersistedStore';
import { getCoordinatesBbox } from '../../geo/bbox';
import { roundPosition } from '../../geo/positions';
import { MAX_VERTEX_COUNT, MIN_CLOSED_VERTEX_COUNT } from './routeGeometry';

const EMPTY_SHAPE = { vertices: [], closed: false };
const EMPTY_DRAWING = { shape: EMPTY_SHAPE, routeId: null, name: '', hasChanges: false };

const vertexSchema = z.tuple([z.number().min(-360).max(360), z.number().min(-90).max(90)]);

const shapeSchema = z.object({
  vertices: z.array(vertexSchema).max(MAX_VERTEX_COUNT),
  closed: z.boolean(),
});

const drawingSchema = z.object({
  shape: shapeSchema.catch(EMPTY_SHAPE),
  routeId: z.string().nullable().catch(null),
  name: z.string().catch(''),
  hasChanges: z.boolean().catch(false),
});

/**
 * Creates the drawing that the measure tool edits.
 * - `store` is persisted: `{ shape: { vertices, closed }, routeId, name, hasChanges }`, where
 *   `routeId` names the saved route being edited and `name` is the name to suggest.
 * - `sessionStore` is in memory: `{ undoStack, drag: { index, position } | null }`. A drag changes
 *   only this store until it ends, so no frame measures or saves the whole shape.
 */
export async function createDrawing(keyValueStorage) {
  const store = await createPersistedStore(keyValueStorage, 'drawing', drawingSchema);
  const sessionStore = createStore(() => ({ undoStack: [], drag: null }));
  const getShape = () => store.getState().shape;

  function applyEdit(shapeChanges) {
    const { shape, hasChanges } = store.getState();
    sessionStore.setState(({ undoStack }) => ({
      undoStack: [...undoStack, { shape, hasChanges }],
      drag: null,
    }));
    store.setState({ shape: { ...shape, ...shapeChanges }, hasChanges: true });
  }

  /** Inserts a vertex, by default at the end. It returns `false` at the vertex limit. */
  function addVertex(position, index = getShape().vertices.length) {
    const { vertices } = getShape();
    if (vertices.length >= MAX_VERTEX_COUNT) return false;
    applyEdit({
      vertices: [...vertices.slice(0, index), roundPosition(position), ...vertices.slice(index)],
    });
    return true;
  }

  function removeVertex(vertexIndex) {
    const vertices = getShape().vertices.filter((_, index) => index !== vertexIndex);
    applyEdit({
      vertices,
      closed: getShape().closed && vertices.length >= MIN_CLOSED_VERTEX_COUNT,
    });
  }

  function toggleClosed() {
    const { vertices, closed } = getShape();
    if (vertices.length >= MIN_CLOSED_VERTEX_COUNT) applyEdit({ closed: !closed });
  }

  function clearShape() {
    if (getShape().vertices.length > 0) applyEdit(EMPTY_SHAPE);
  }

  /** Applies the drag in progress as one undoable edit. */
  function commitDrag() {
    const { drag } = sessionStore.getState();
    if (!drag) return;
    const vertices = getShape().vertices.map((vertex, index) =>
      index === drag.index ? roundPosition(drag.position) : vertex,
    );
    applyEdit({ vertices });
  }

  function undoEdit() {
    const { undoStack } = sessionStore.getState();
    if (undoStack.length === 0) return;
    sessionStore.setState({ undoStack: undoStack.slice(0, -1), drag: null });
    store.setState(undoStack[undoStack.length - 1]);
  }

  /** Replaces the drawing and its undo stack. With no argument, the drawing becomes empty. */
  function resetDrawing(drawing) {
    sessionStore.setState({ undoStack: [], drag: null });
    store.setState({ ...EMPTY_DRAWING, ...drawing });
  }

  return {
    store,
    sessionStore,
    getBbox: () =>
      getShape().vertices.length > 0 ? getCoordinatesBbox(getShape().vertices) : null,
    addVertex,
    removeVertex,
    toggleClosed,
    clearShape,
    dragVertex: (index, position) => sessionStore.setState({ drag: { index, position } }),
    cancelDrag: () => sessionStore.setState({ drag: null }),
    commitDrag,
    undoEdit,
    resetDrawing,
  };
}

/** Returns whether replacing `drawing` (the state of `store`) would lose the user's work. */
export function hasUnsavedWork({ shape, hasChanges }) {
  return hasChanges && shape.vertices.length > 0;
}
