import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import Button from '../../ui/Button';
import Text from '../../ui/Text';
import { useOpenScreenshotEditor } from './useOpenScreenshotEditor';

const ScreenshotButton = () => <Button label="Screenshot" onPress={useOpenScreenshotEditor()} />;
const ScreenshotEditor = ({ route }) => <Text>{route.params.warning}</Text>;

async function renderButton(takeSnapshot) {
  const app = await createApp(createTestServices());
  app.map.setView({ takeSnapshot });
  app.map.setReady(true);
  await renderWithApp(<ScreenshotButton />, { app, screens: { ScreenshotEditor } });
  return app;
}

test('warns on the image when access land is switched off', async () => {
  const app = await renderButton(async () => 'data:image/png;base64,');
  app.layers.setLayerEnabled('publicAccess', false);

  fireEvent.press(screen.getByRole('button', { name: 'Screenshot' }));

  expect(await screen.findByText('Access land is off')).toBeTruthy();
});

test('says so when the snapshot fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await renderButton(() => Promise.reject(new Error('No surface')));

  fireEvent.press(screen.getByRole('button', { name: 'Screenshot' }));

  await waitFor(() =>
    expect(app.toast.store.getState().toast.message).toMatch(/couldn’t be captured/),
  );
});
