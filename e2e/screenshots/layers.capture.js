import { INITIAL_CAMERA, LANDMARKS } from '../../dev/sampleDistrict/landmarks';
import { expect, test } from '../support/fixtures';
import { scrollSheetToEnd } from '../support/popUps';

test('Layers panel', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await page.getByRole('button', { name: 'Layers', exact: true }).click();
  await captureScreen('layers-panel');
  await scrollSheetToEnd(page);
  await captureScreen('layers-panel-end');
  for (const name of ['Hunting', 'Huts', 'Tracks', 'River', 'Recreation']) {
    const row = page
      .getByTestId('sheet-content')
      .getByRole('button', { name: new RegExp(`^${name}`) });
    await row.click();
    await captureScreen(`layers-legend-${name.toLowerCase()}`);
    await row.click();
  }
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
  await phone.map.moveCamera({ center, zoom: 12 });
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
  await scrollSheetToEnd(page);
  await captureScreen('layers-panel-under-notices');
});
