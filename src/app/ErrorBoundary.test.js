import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestServices } from '../../dev/testing/createTestServices';
import { renderApp } from '../../dev/testing/renderApp';
import ErrorBoundary from './ErrorBoundary';

test('returns to the app after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const sheet = { isOpen: true };
  function FailingSheet() {
    if (sheet.isOpen) throw new Error('Render failed');
    return <Text>Map</Text>;
  }
  render(
    <ErrorBoundary onReset={() => Object.assign(sheet, { isOpen: false })}>
      <FailingSheet />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));

  expect(screen.getByText('Map')).toBeTruthy();
});

test('offers to reset the settings when a persisted value fails every render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  services.network.setConnected(false);
  const camera = { center: [176, -39.9], zoom: 12 };
  await services.keyValueStorage.setItem('fenceline.lastView', JSON.stringify({ camera }));
  const { MapView } = services.map;
  services.map.MapView = function FailingMapView(props) {
    if (props.initialCamera.zoom === camera.zoom) throw new Error('Render failed');
    return <MapView {...props} />;
  };
  await renderApp(services);
  fireEvent.press(await screen.findByRole('button', { name: 'Back to the map' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Reset settings' }));

  await waitFor(() => expect(services.map.getView()).toBeDefined());
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
