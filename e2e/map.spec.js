import { LANDMARKS } from '../dev/sampleDistrict/landmarks';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';

const countFeatures = async (phone, layerPattern) =>
  (await phone.map.getRenderedFeatures(layerPattern)).length;

test('acceptance check 1: a fresh install shows the Default basemap, access at 40% and no regions', async ({
  page,
  phone,
}) => {
  await phone.open();

  await expect.poll(() => countFeatures(phone, 'access-fill')).toBeGreaterThan(0);
  expect(await phone.map.getPaintProperty('access-fill', 'fill-opacity')).toBe(0.4);
  expect(phone.requests.some(({ url }) => url.includes('/styles/topolite-v2.json'))).toBe(true);
  const features = await phone.map.getRenderedFeatures(/./);
  expect(features.map(({ sourceId }) => sourceId)).toContain('LINZ Basemaps');
  await openTab(page, 'Regions');
  await expect(page.getByText('Download an area to use maps without signal.')).toBeVisible();
});

test('acceptance check 5: offline, the online-only basemaps are disabled and explained', async ({
  page,
  phone,
}) => {
  await phone.goOffline();
  await phone.open();
  await page.getByRole('button', { name: 'Basemap', exact: true }).click();

  for (const name of ['Default with relief', 'Imagery with labels']) {
    const option = page.getByRole('radio', { name: `${name}, Needs a connection` });
    await option.click();
    await expect(option).not.toBeChecked();
    await expect(page.getByText(`${name} needs a connection.`)).toBeVisible();
  }
});

test('a refusing provider leaves the outline, and Retry loads the basemap', async ({
  page,
  phone,
  servers,
}) => {
  servers.mapSource.setFault({ type: 'status', status: 403 });
  await phone.open({ camera: { center: LANDMARKS.town.coordinates, zoom: 12 } });
  expect(await countFeatures(phone, 'outline-land')).toBeGreaterThan(0);

  servers.mapSource.setFault(null);
  await page.getByRole('button', { name: 'The basemap didn’t load.' }).click();

  await expect
    .poll(async () => (await phone.map.getRenderedFeatures(/./)).map(({ sourceId }) => sourceId))
    .toContain('LINZ Basemaps');
});
