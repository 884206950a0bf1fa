import { LANDMARKS } from '../dev/sampleDistrict/landmarks';
import { measureLengthM } from '../src/geo/measure';
import { expect, test } from './support/fixtures';

const { coordinates, title } = LANDMARKS.track;
const camera = { center: coordinates, zoom: 13 };

test('acceptance check 3: the profile ends within 2% of the track length', async ({
  page,
  phone,
  servers,
}) => {
  const { layers } = servers.fileStore.readJson('manifest.json');
  const { features } = servers.fileStore.readJson(layers.find(({ id }) => id === 'tracks').url);
  const track = features.find(({ properties }) => properties.title === title);
  await phone.open({ camera });

  await phone.map.tap(coordinates);

  const chart = page.getByRole('img', { name: /^Chart of height/ });
  const lastDistanceM = parseFloat(await chart.getByText(/ km$/).textContent()) * 1000;
  expect(Math.abs(lastDistanceM / measureLengthM(track.geometry) - 1)).toBeLessThan(0.02);
  await chart.click();
  await expect.poll(() => phone.map.getRenderedFeatures('elevation-cursor')).toHaveLength(1);
});

test('acceptance check 4: offline, a track shows its fields and asks for a connection', async ({
  page,
  phone,
}) => {
  await phone.open({ camera });
  await phone.goOffline();

  await phone.map.tap(coordinates);

  await expect(page.getByText('Elevation profile needs a connection.')).toBeVisible();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText('Managed by')).toBeVisible();
});
