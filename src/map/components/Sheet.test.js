import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../dev/testing/renderWithApp';
import Text from '../../ui/Text';
import MapControls from './MapControls';
import MapNotices from './MapNotices';
import Sheet from './Sheet';

const MAP_SIZE = { width: 320, height: 560 };

const fireLayout = (text, height) =>
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { height } } });

const getBottomSheetProps = () => screen.UNSAFE_getByType(BottomSheet).props;

async function renderOpenSheet() {
  const { app } = await renderWithApp(<MapControls />);
  act(() => app.map.openSheet('chooser', { candidates: [] }));
  return app.map;
}

test('a tall sheet leaves room for the notices and the credits', async () => {
  const { app } = await renderWithApp(
    <>
      <MapNotices />
      <Sheet title="Hut" restingFraction={0.9}>
        <Text>Description</Text>
      </Sheet>
    </>,
  );
  act(() => app.map.store.setState({ size: MAP_SIZE }));
  act(() => app.connectivity.store.setState({ isOnline: false }));

  fireLayout('Description', 2000);
  fireLayout('Offline. Showing saved maps.', 150);

  expect(MAP_SIZE.height - app.map.store.getState().sheetHeight).toBeGreaterThan(200);
});

test('leaves a tap to the button under it while the keyboard is open', async () => {
  await renderWithApp(<Sheet title="Dropped pin" />);

  expect(screen.getByTestId('sheet-content').props.keyboardShouldPersistTaps).toBe('handled');
});

test('keeps a snap point at the expanded index when its content shrinks', async () => {
  await renderWithApp(
    <Sheet title="Hut">
      <Text>Description</Text>
    </Sheet>,
  );
  fireLayout('Description', 2000);
  const expandedIndex = getBottomSheetProps().snapPoints.length - 1;

  fireLayout('Description', 100);

  const { snapPoints } = getBottomSheetProps();
  expect(snapPoints[expandedIndex]).toBe(snapPoints[0]);
});

test('a swipe closes the sheet', async () => {
  const map = await renderOpenSheet();

  act(() => getBottomSheetProps().onClose());

  expect(map.store.getState().sheet).toBeNull();
});

test('the end of a swipe does not close the sheet that opened meanwhile', async () => {
  const map = await renderOpenSheet();
  const { onClose } = getBottomSheetProps();
  act(() => map.openSheet('basemap'));

  act(() => onClose());

  expect(map.store.getState().sheet?.type).toBe('basemap');
});
