import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import MapStatusBar from './MapStatusBar';

test.each([
  ['default', 'dark'],
  ['imagery', 'light'],
])('the status bar over the %s basemap has %s text', async (basemapId, expectedStyle) => {
  const app = await createApp(createTestServices());
  app.basemaps.store.setState({ basemapId });

  await renderWithApp(<MapStatusBar />, { app });

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle);
});
