import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../dev/testing/renderWithApp';
import Text from '../../ui/Text';
import MapNotices from './MapNotices';
import Sheet from './Sheet';

const MAP_SIZE = { width: 320, height: 560 };

const fireLayout = (text, height) =>
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { height } } });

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
