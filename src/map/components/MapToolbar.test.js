import { act } from '@testing-library/react-native';

import { renderWithApp } from '../../../dev/testing/renderWithApp';
import MapToolbar from './MapToolbar';

async function requestScreenshot() {
  const { app } = await renderWithApp(<MapToolbar />, {
    screens: { ScreenshotEditor: () => null },
  });
  let resolveRender;
  const takeSnapshot = jest.fn(async () => 'data:image/png;base64,');
  const waitForRender = () => new Promise((resolve) => (resolveRender = resolve));
  app.map.setView({ takeSnapshot, waitForRender });
  act(() => app.map.store.setState({ isReady: true, isVisible: true }));
  act(() => app.map.requestScreenshot());
  return { map: app.map, takeSnapshot, finishRender: () => act(async () => resolveRender()) };
}

test('a requested screenshot is not taken before the map is drawn', async () => {
  const { takeSnapshot } = await requestScreenshot();

  expect(takeSnapshot).not.toHaveBeenCalled();
});

test('a requested screenshot is taken once the map is drawn', async () => {
  const { takeSnapshot, finishRender } = await requestScreenshot();

  await finishRender();

  expect(takeSnapshot).toHaveBeenCalledTimes(1);
});

test('opening a sheet cancels a requested screenshot', async () => {
  const { map, takeSnapshot, finishRender } = await requestScreenshot();

  act(() => map.openSheet('layers'));
  await finishRender();

  expect(takeSnapshot).not.toHaveBeenCalled();
});
