import { PEN_COLORS } from '../annotationStyles';
import { createEditorState, getAnnotations, reduceEditor } from './reduceEditor';

const [RED, BLUE] = PEN_COLORS.map((color) => color.value);
const UNDO = { type: 'undo' };
const selectTool = (tool) => ({ type: 'selectTool', tool });
const submitLabel = (text) => ({ type: 'submitLabel', text, width: 100 });
const ADD_CENTERED_LABEL = [selectTool('label'), submitLabel('Camp')];

const dragPointer = (start, ...points) => [
  { type: 'startDrag', point: start },
  ...points.map((point) => ({ type: 'moveDrag', point })),
  { type: 'endDrag' },
];

function runActions(...actions) {
  const initialState = createEditorState({ width: 400, height: 800 });
  return getAnnotations(actions.flat().reduce(reduceEditor, initialState));
}

test('a pen stroke keeps every point and the selected colour', () => {
  expect(
    runActions({ type: 'selectColor', color: BLUE }, dragPointer([0, 0], [5, 9], [20, 0])),
  ).toEqual([
    {
      type: 'pen',
      color: BLUE,
      points: [
        [0, 0],
        [5, 9],
        [20, 0],
      ],
    },
  ]);
});

test('an arrow runs from the start of the drag to its end', () => {
  expect(runActions(selectTool('arrow'), dragPointer([0, 0], [5, 9], [20, 0]))).toEqual([
    {
      type: 'arrow',
      color: RED,
      points: [
        [0, 0],
        [20, 0],
      ],
    },
  ]);
});

test('a tap with the arrow tool adds nothing to undo', () => {
  expect(
    runActions(dragPointer([0, 0], [20, 0]), selectTool('arrow'), dragPointer([9, 9]), UNDO),
  ).toEqual([]);
});

test('the first label appears at the centre', () => {
  expect(runActions(ADD_CENTERED_LABEL)).toMatchObject([{ text: 'Camp', center: [200, 400] }]);
});

test('a tap beside a label adds another one there', () => {
  const annotations = runActions(ADD_CENTERED_LABEL, dragPointer([100, 100]), submitLabel('Ford'));

  expect(annotations).toMatchObject([{ text: 'Camp' }, { text: 'Ford', center: [100, 100] }]);
});

test('a tap on a label replaces its text', () => {
  const annotations = runActions(ADD_CENTERED_LABEL, dragPointer([220, 405]), submitLabel('Ford'));

  expect(annotations).toMatchObject([{ text: 'Ford', center: [200, 400] }]);
});

test('a drag moves a label by the distance of the drag', () => {
  const [label] = runActions(ADD_CENTERED_LABEL, dragPointer([220, 405], [250, 305]));

  expect(label.center).toEqual([230, 300]);
});

test('a label cannot be dragged off the image', () => {
  const [label] = runActions(ADD_CENTERED_LABEL, dragPointer([200, 400], [900, -50]));

  expect(label.center).toEqual([350, 17]);
});

test('undo reverses a move before it removes the label', () => {
  const annotations = runActions(ADD_CENTERED_LABEL, dragPointer([200, 400], [100, 100]), UNDO);

  expect(annotations).toMatchObject([{ center: [200, 400] }]);
});

test('undo with no edits changes nothing', () => {
  expect(runActions(UNDO)).toEqual([]);
});
