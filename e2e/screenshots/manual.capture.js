import { createLandmark, LANDMARKS } from '../../dev/sampleDistrict/landmarks';
import { startRegionDownload, waitForRegionsReady } from '../support/downloadRegion';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/openTab';
import { openPopUp } from '../support/popUps';
import { drawRoute, pressButton } from '../support/routeSteps';

// The sources of docs/images/.

const getPosition = (x, y) => createLandmark(x, y).coordinates;

test('map pictures', async ({ page, phone, captureScreen }) => {
  await phone.configureLocation({ status: 'granted', headingDeg: 320 });
  await phone.setPosition(getPosition(-0.8, 1.6), { accuracyM: 6 });
  await phone.open();
  await pressButton(page, 'Locate');
  await expect(page.getByText('You’re on conservation land')).toBeVisible();
  await phone.map.moveCamera({ center: getPosition(-0.35, 1.2), zoom: 12.9 });
  await captureScreen('manual-map');
  await pressButton(page, 'Layers');
  await captureScreen('manual-layers');
  await openPopUp(page, phone, LANDMARKS.huntFishPoint);
  await captureScreen('manual-hunting');
  await openTab(page, 'Help');
  await captureScreen('manual-help');
});

test('measure picture', async ({ page, phone, captureScreen }) => {
  await phone.open({ camera: { center: getPosition(-1.2, 1.1), zoom: 12.6 } });
  await drawRoute({ page, phone }, [
    LANDMARKS.hut.coordinates,
    getPosition(-1.6, 2),
    getPosition(-1.2, 1.3),
    getPosition(-1.6, 0.6),
    getPosition(-1.1, 0.3),
  ]);
  await expect(page.getByText('has no mapped public access')).toBeVisible();
  await phone.map.waitForIdle();
  await captureScreen('manual-measure');
});

test('regions picture', async ({ page, phone, servers, captureScreen }) => {
  await phone.open();
  for (const catalogueName of ['Kōura Coast', 'Waitītoki Valley']) {
    await startRegionDownload(page, { catalogueName });
    await waitForRegionsReady(page);
  }
  servers.mapSource.setFault({ type: 'delay', delayMs: 8000, urlPattern: /\.pbf/, skipCount: 200 });
  await startRegionDownload(page, { catalogueName: 'Pūkohu Range' });
  await openTab(page, 'Regions');
  await expect(page.getByText(/^Downloading [3-9]\d%/)).toBeVisible();
  await captureScreen('manual-regions');
});
