import { LANDMARKS } from '../../dev/sampleDistrict/landmarks';
import { test } from '../support/fixtures';

test('map and basemap picker', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await captureScreen('map');
  await page.getByRole('button', { name: 'Basemap', exact: true }).click();
  await captureScreen('map-basemaps');
  await phone.goOffline();
  await page.getByRole('radio', { name: /^Default with relief/ }).click();
  await captureScreen('map-basemaps-offline');
});

test('map with failing servers', async ({ phone, servers, captureScreen }) => {
  servers.mapSource.setFault({ type: 'status', status: 403 });
  servers.fileStore.setFault({ type: 'status', status: 403 });
  await phone.open({ camera: { center: [172.6, -40.6], zoom: 4.1 } });
  await captureScreen('map-servers-failing');
});

test('elevation profile', async ({ page, phone, servers, captureScreen }) => {
  const { coordinates } = LANDMARKS.track;
  await phone.open({ camera: { center: coordinates, zoom: 13 } });
  servers.mapSource.setFault({ type: 'status', status: 500, urlPattern: /elevation/ });
  await phone.map.tap(coordinates);
  await page.getByText('The heights didn’t load.').waitFor();
  await captureScreen('elevation-failed');
  servers.mapSource.setFault(null);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('img', { name: /^Chart of height/ }).click();
  await captureScreen('elevation');
  await phone.goOffline();
  await captureScreen('elevation-offline');
});
