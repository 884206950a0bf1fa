import { LANDMARKS } from '../../dev/sampleDistrict/landmarks';
import { expect, test } from '../support/fixtures';

const STATUS_TITLES = {
  conservationLand: 'You’re on conservation land',
  reserve: 'You’re on a reserve or park',
  nearEdge: 'Too close to the edge to be sure',
  unformedRoad: 'Too close to the edge to be sure',
  noAccess: 'No mapped public access here',
  outsideCoverage: 'No access data for this spot',
};

const pressButton = (page, name) => page.getByRole('button', { name }).click();

test('status card and position sheet', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await pressButton(page, 'Locate');
  await expect(page.getByText('Finding your position…')).toBeVisible();
  await captureScreen('location-searching');

  await phone.configureLocation({ headingDeg: 40 });
  for (const [name, title] of Object.entries(STATUS_TITLES)) {
    await phone.setPosition(LANDMARKS[name].coordinates, { accuracyM: 6 });
    await expect(page.getByText(title)).toBeVisible();
    await phone.map.waitForIdle();
    await captureScreen(`access-status-${name}`);
  }

  await phone.setPosition(LANDMARKS.conservationLand.coordinates, { accuracyM: 60 });
  await pressButton(page, /You’re on conservation land/);
  await phone.map.waitForIdle();
  await captureScreen('position-sheet');
});

test('location problems', async ({ page, phone, captureScreen }) => {
  const { coordinates } = LANDMARKS.conservationLand;
  await phone.configureLocation({ promptAnswer: 'denied' });
  await phone.open();
  await pressButton(page, 'Locate');
  await captureScreen('location-denied');

  await phone.configureLocation({ status: 'granted', isServiceEnabled: false });
  await pressButton(page, 'Locate');
  await captureScreen('location-services-off');

  await phone.configureLocation({ isServiceEnabled: true, isApproximate: true });
  await phone.setPosition(coordinates, { accuracyM: 1500 });
  await pressButton(page, 'Retry');
  await phone.map.waitForIdle();
  await captureScreen('location-approximate');

  await phone.configureLocation({ isApproximate: false });
  await pressButton(page, 'Locate');
  await phone.setPosition(coordinates, { accuracyM: 800 });
  await expect(page.getByText('Position too rough to check access')).toBeVisible();
  await captureScreen('location-too-rough');

  await phone.setPosition(null);
  await page.evaluate((position) => {
    const { location } = window.preview;
    location.setPosition(position, { accuracyM: 30, timestamp: Date.now() - 240000 });
    location.setPosition(null);
  }, coordinates);
  await captureScreen('location-stale');
  await pressButton(page, /Last position/);
  await captureScreen('position-sheet-stale');
});

test('pin, pop-up and legend', async ({ page, phone, captureScreen }) => {
  await phone.open({ camera: { center: LANDMARKS.noAccess.coordinates, zoom: 13 } });
  await phone.map.longPress(LANDMARKS.noAccess.coordinates);
  await phone.map.waitForIdle();
  await captureScreen('pin-sheet');
  await pressButton(page, 'Remove pin');

  for (const name of ['conservationLand', 'esplanade']) {
    await phone.map.moveCamera({ center: LANDMARKS[name].coordinates, zoom: 15 });
    await phone.map.tap(LANDMARKS[name].coordinates);
    await phone.map.waitForIdle();
    const choice = page.getByRole('button', { name: LANDMARKS[name].title });
    if (await choice.isVisible()) await choice.click();
    await captureScreen(`access-pop-up-${name}`);
    await pressButton(page, /^Close$/);
  }

  await pressButton(page, /^Layers$/);
  await page.getByRole('checkbox', { name: 'Legal road' }).click();
  await captureScreen('access-legend');
  await pressButton(page, 'What each type means');
  await captureScreen('access-legend-explained');
  await pressButton(page, /^Close$/);
  await captureScreen('access-chip-filtered');
});
