import { act, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import BaseMap from './BaseMap';

const CAMERA = { center: [176, -39.9], zoom: 10 };
const STYLE = { sources: { provider: { type: 'vector', tiles: [] } }, layers: [] };

test.each([
  ['provider', true],
  [null, true],
  ['stored', false],
  ['access', false],
])('after a failed load of source %p, hasLoadError is %p', async (sourceId, expected) => {
  const app = await createApp(createTestServices());
  app.basemaps.status.setState({ styles: { default: STYLE } });
  await renderWithApp(<BaseMap initialCamera={CAMERA} />, { app });
  await waitFor(() => expect(app.services.map.getView()).toBeDefined());

  act(() => app.services.map.getView().props.onLoadError({ sourceId }));

  expect(app.basemaps.status.getState().hasLoadError).toBe(expected);
});
