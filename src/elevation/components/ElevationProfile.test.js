import { fireEvent, screen } from '@testing-library/react-native';

import { createTerrainTile } from '../../../dev/testing/createTerrainTile';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import ElevationProfile from './ElevationProfile';

const DAY_MS = 24 * 60 * 60 * 1000;
const createTrack = (endLatitude) => ({
  type: 'LineString',
  coordinates: [
    [176, -40],
    [176, endLatitude],
  ],
});
const TRACK = createTrack(-40.001);

async function createTerrainApp() {
  const tile = await createTerrainTile(() => 640);
  const fetch = jest.fn(async () => new Response(new Uint8Array(tile)));
  return { app: await createApp(createTestServices({ fetch })), fetch };
}

afterEach(() => jest.restoreAllMocks());

test('shows the profile after Retry when a tile failed', async () => {
  const { app, fetch } = await createTerrainApp();
  fetch.mockResolvedValueOnce(new Response('', { status: 500 }));
  await renderWithApp(<ElevationProfile cacheKey="track" geometry={TRACK} />, { app });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findAllByText('640 m')).not.toHaveLength(0);
});

test('serves a repeat view from the cache', async () => {
  const { app, fetch } = await createTerrainApp();
  await app.elevation.loadProfile('track', TRACK);

  await app.elevation.loadProfile('track', TRACK);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('fetches again when the track has changed', async () => {
  const { app, fetch } = await createTerrainApp();
  await app.elevation.loadProfile('track', TRACK);

  await app.elevation.loadProfile('track', createTrack(-40.002));

  expect(fetch).toHaveBeenCalledTimes(2);
});

test('fetches again after 30 days', async () => {
  const { app, fetch } = await createTerrainApp();
  await app.elevation.loadProfile('track', TRACK);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * DAY_MS);

  await app.elevation.loadProfile('track', TRACK);

  expect(fetch).toHaveBeenCalledTimes(2);
});
