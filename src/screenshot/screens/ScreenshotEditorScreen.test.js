/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import ScreenshotEditorScreen from './ScreenshotEditorScreen';

const params = {
  snapshotUri: 'data:image/png;base64,',
  size: { width: 390, height: 750 },
  viewport: { center: [176, -40], zoom: 12 },
};

test('offers a way back when the view cannot be captured', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = createTestServices();
  services.device.captureView = () => Promise.reject(new Error('Out of memory'));
  await renderWithApp(<ScreenshotEditorScreen />, { services, params });

  fireEvent(screen.getByTestId('map-snapshot'), 'load');

  expect(await screen.findByRole('button', { name: 'Back to the map' })).toBeTruthy();
});
