import { clamp } from '../../geo/clamp';
import { LABEL_HEIGHT, PEN_COLORS } from '../annotationStyles';

const MIN_DRAG_DISTANCE = 8;
const LABEL_TOUCH_SLOP = 12;

/**
 * `history` holds the list of annotations after each edit. An annotation is
 * `{ type: 'pen' | 'arrow', color, points }` or `{ type: 'label', color, text, width, center }`.
 * `drag` is the gesture in progress, and `labelRequest` the label whose text is being asked for.
 */
export function createEditorState(size) {
  const color = PEN_COLORS[0].value;
  return { size, tool: 'pen', color, history: [[]], drag: null, labelRequest: null };
}

const getCommitted = (state) => state.history.at(-1);
const pushHistory = (state, annotations) => ({
  ...state,
  history: [...state.history, annotations],
});
const hasMoved = ({ points }) =>
  points.some(([x, y]) => Math.hypot(x - points[0][0], y - points[0][1]) >= MIN_DRAG_DISTANCE);

function placeLabel(label, [x, y], size) {
  const center = [
    clamp(x, label.width / 2, size.width - label.width / 2),
    clamp(y, LABEL_HEIGHT / 2, size.height - LABEL_HEIGHT / 2),
  ];
  return { ...label, center };
}

function findLabelAt(annotations, [x, y]) {
  return annotations.findLast(
    ({ type, center, width }) =>
      type === 'label' &&
      Math.abs(x - center[0]) <= width / 2 + LABEL_TOUCH_SLOP &&
      Math.abs(y - center[1]) <= LABEL_HEIGHT / 2 + LABEL_TOUCH_SLOP,
  );
}

/** Returns the annotations to draw: the committed ones, with the effect of the current drag. */
export function getAnnotations(state) {
  const { drag, tool, color, size } = state;
  const annotations = getCommitted(state);
  if (!drag) return annotations;
  if (tool === 'pen') return [...annotations, { type: 'pen', color, points: drag.points }];
  if (!hasMoved(drag)) return annotations;
  const [start, end] = [drag.points[0], drag.points.at(-1)];
  if (tool === 'arrow') return [...annotations, { type: 'arrow', color, points: [start, end] }];
  if (!drag.label) return annotations;
  const center = drag.label.center.map((value, axis) => value + end[axis] - start[axis]);
  return annotations.map((item) => (item === drag.label ? placeLabel(item, center, size) : item));
}

const REDUCERS = {
  selectColor: (state, { color }) => ({ ...state, color }),
  selectTool(state, { tool }) {
    const center = [state.size.width / 2, state.size.height / 2];
    // The first label is asked for at once; later ones go where the user taps.
    const isFirstLabel =
      tool === 'label' && !getCommitted(state).some(({ type }) => type === 'label');
    return { ...state, tool, drag: null, labelRequest: isFirstLabel ? { center } : null };
  },
  startDrag(state, { point }) {
    const label = state.tool === 'label' ? findLabelAt(getCommitted(state), point) : null;
    return { ...state, drag: { points: [point], label } };
  },
  moveDrag(state, { point }) {
    if (!state.drag) return state;
    return { ...state, drag: { ...state.drag, points: [...state.drag.points, point] } };
  },
  endDrag(state) {
    const { drag, tool } = state;
    if (!drag) return state;
    const idleState = { ...state, drag: null };
    if (tool === 'label' && !hasMoved(drag)) {
      const { label, points } = drag;
      return { ...idleState, labelRequest: { label, center: label?.center ?? points[0] } };
    }
    const annotations = getAnnotations(state);
    return annotations === getCommitted(state) ? idleState : pushHistory(idleState, annotations);
  },
  submitLabel(state, { text, width }) {
    if (!state.labelRequest) return state;
    const { label: replacedLabel, center } = state.labelRequest;
    const color = replacedLabel?.color ?? state.color;
    const label = placeLabel({ type: 'label', color, text, width }, center, state.size);
    const otherAnnotations = getCommitted(state).filter((item) => item !== replacedLabel);
    return pushHistory({ ...state, labelRequest: null }, [...otherAnnotations, label]);
  },
  cancelLabel: (state) => ({ ...state, labelRequest: null }),
  undo: (state) =>
    state.history.length > 1 ? { ...state, history: state.history.slice(0, -1) } : state,
};

/** The editor's reducer. `action.type` is a key of `REDUCERS`. */
export function reduceEditor(state, action) {
  return REDUCERS[action.type](state, action);
}
