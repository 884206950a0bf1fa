import { LANDMARKS } from '../../dev/sampleDistrict/landmarks';
import { expect, test } from '../support/fixtures';
import { openPopUp, scrollSheetToEnd } from '../support/popUps';

test('pop-ups of hunting and fishing', async ({ page, phone, captureScreen }) => {
  await phone.configureLocation({ status: 'granted' });
  await phone.setPosition(LANDMARKS.permittedHuntingArea.coordinates);
  await phone.open();
  await captureScreen('recreation-map');
  await page.getByRole('button', { name: /^Locate/ }).click();
  await expect(page.getByText('Hunting permit needed')).toBeVisible();
  await phone.map.waitForIdle();
  await captureScreen('hunting-status-card');

  await openPopUp(page, phone, LANDMARKS.huntFishPoint);
  await captureScreen('hunt-fish-point');
  await scrollSheetToEnd(page);
  await captureScreen('hunt-fish-point-end');
  for (const status of ['permitted', 'restricted', 'prohibited']) {
    await openPopUp(page, phone, LANDMARKS[`${status}HuntingArea`], 12.5);
    await captureScreen(`hunting-area-${status}`);
  }
});

test('list and filter', async ({ page, phone, captureScreen }) => {
  await phone.open({ camera: { center: LANDMARKS.huntFishPoint.coordinates, zoom: 9.5 } });
  await phone.map.waitForIdle();
  await captureScreen('hunt-fish-clusters');
  await page.getByRole('button', { name: 'Layers', exact: true }).click();
  await scrollSheetToEnd(page);
  await page.getByRole('button', { name: 'List access points' }).click();
  await captureScreen('hunt-fish-list');
  await page.getByRole('checkbox', { name: 'Nearest' }).click();
  await captureScreen('hunt-fish-list-no-location');
  await page.getByRole('checkbox', { name: 'In view' }).click();
  await page.getByRole('button', { name: /^Species/ }).click();
  await page.getByRole('checkbox', { name: 'Red deer' }).click();
  await captureScreen('hunt-fish-species');
  await page.getByRole('checkbox', { name: 'Red deer' }).click();
  await page.getByRole('checkbox', { name: 'Goat' }).click();
  await page.getByRole('radio', { name: 'Fishing' }).click();
  await page.getByRole('button', { name: /^Species/ }).click();
  await captureScreen('hunt-fish-list-empty');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await captureScreen('hunt-fish-filter-notice');
});

test('pop-ups of the other layers', async ({ page, phone, captureScreen }) => {
  await phone.open();
  for (const name of ['closedHut', 'campsite', 'track', 'riverAccess', 'recreationSpot']) {
    await openPopUp(page, phone, LANDMARKS[name]);
    await captureScreen(`pop-up-${name}`);
  }
  await openPopUp(page, phone, LANDMARKS.marginalStrip);
  await captureScreen('pop-up-access-land');
});

test('photos and long text', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await openPopUp(page, phone, LANDMARKS.longTextHut);
  await captureScreen('pop-up-long-text');
  await page.getByRole('button', { name: 'Read more' }).click();
  await scrollSheetToEnd(page);
  await captureScreen('pop-up-long-text-end');

  await openPopUp(page, phone, LANDMARKS.hut);
  await captureScreen('pop-up-hut');
  await page.getByRole('button', { name: /^Photo 2 of \d+$/ }).click();
  await captureScreen('photo-viewer');
  await page.getByRole('button', { name: 'Close photo' }).click();

  await phone.goOffline();
  await openPopUp(page, phone, LANDMARKS.campsite);
  await scrollSheetToEnd(page);
  await captureScreen('pop-up-offline');
});
