import { LANDMARKS } from '../../dev/sampleDistrict/landmarks';
import { test } from '../support/fixtures';
import { addLabel, openScreenshotEditor } from '../support/screenshotEditor';

test('screenshot editor', async ({ page, phone, captureScreen }) => {
  await phone.open();
  const drag = await openScreenshotEditor(page, phone);
  await drag([0.2, 0.62], [0.55, 0.75]);
  await page.getByRole('radio', { name: 'Blue' }).click();
  await page.getByRole('radio', { name: 'Arrow' }).click();
  await drag([0.6, 0.27], [0.35, 0.42]);
  await addLabel(page, 'Meet at Tōtara Knob');
  await drag([0.5, 0.5], [0.62, 0.22]);
  await captureScreen('screenshot-editor');

  await drag([0.5, 0.8], [0.5, 0.8]);
  await page.getByRole('textbox', { name: 'Label text' }).fill('Deer here 🦌');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen('screenshot-label-error');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setPhotoPermission(false);
  await page.getByRole('button', { name: 'Save to photos' }).click();
  await captureScreen('screenshot-permission-denied');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen('screenshot-discard');
});

test('screenshot of an area with no access data', async ({ page, phone, captureScreen }) => {
  await phone.open({ camera: { center: LANDMARKS.outsideCoverage.coordinates, zoom: 13 } });
  await openScreenshotEditor(page, phone);
  await captureScreen('screenshot-no-access-data');
});
