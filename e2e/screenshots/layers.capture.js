import { INITIAL_CAMERA, LANDMARKS } from '../../dev/sampleDistrict/landmarks';
import { expect, test } from '../support/fixtures';

test('Layers panel', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await page.getByRole('button', { name: 'Layers', exact: true }).click();
  await captureScreen('layers-panel');
  await page.getByRole('switch', { name: 'Tracks and trails' }).scrollIntoViewIfNeeded();
  await captureScreen('layers-panel-middle');
  await page.getByRole('link', { name: 'How layers work' }).scrollIntoViewIfNeeded();
  await captureScreen('layers-panel-end');
});

test('layer notices', async ({ page, phone, captureScreen }) => {
  const { center } = INITIAL_CAMERA;
  await phone.open({ camera: { center, zoom: 7 } });
  await captureScreen('layers-generalised');
  await phone.goOffline();
  await phone.map.moveCamera({ center, zoom: 12 });
  await captureScreen('layers-not-downloaded');
  await phone.goOnline();
  await phone.map.moveCamera({ center: LANDMARKS.outsideCoverage.coordinates, zoom: 13 });
  await captureScreen('layers-not-covered');
  await page.getByRole('checkbox', { name: 'Access', exact: true }).click();
  await captureScreen('layers-access-off');
});

test('first launch without a file store', async ({ page, phone, servers, captureScreen }) => {
  servers.fileStore.setFault({ type: 'status', status: 503 });
  await phone.open();
  await expect(page.getByText('Access land isn’t on this phone yet')).toBeVisible();
  await captureScreen('layers-never-synchronized');
  await page.getByRole('button', { name: 'Layers', exact: true }).click();
  await captureScreen('layers-panel-never-synchronized');
});
