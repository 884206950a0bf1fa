import fs from 'node:fs';
import path from 'node:path';

import { createLandmark, LANDMARKS } from '../../dev/sampleDistrict/landmarks';
import { expect, test } from '../support/fixtures';
import { chooseFile, drawRoute, pressButton, saveRoute, tapPositions } from '../support/routeSteps';

const getPosition = (x, y) => createLandmark(x, y).coordinates;
const CAMERA = { center: getPosition(0.3, 0.3), zoom: 12 };
const ROUTE = [
  LANDMARKS.hut.coordinates,
  getPosition(0.4, 1.9),
  getPosition(0.7, 0.6),
  LANDMARKS.noAccess.coordinates,
];

function readFixture(name) {
  return { name, text: fs.readFileSync(path.join(__dirname, '../../src/gpx/fixtures', name)) };
}

function createLongTrack(pointCount) {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / pointCount;
    const [lon, lat] = getPosition(-18 + fraction * 22, 1 + Math.sin(fraction * 14) * 2);
    return `<trkpt lat="${lat}" lon="${lon}"/>`;
  });
  const segments = [points.slice(0, pointCount * 0.6), points.slice(pointCount * 0.65)]
    .map((segment) => `<trkseg>${segment.join('')}</trkseg>`)
    .join('');
  const name = 'Pūkohu tops traverse, from the western road end to the river';
  return { name: 'Traverse.gpx', text: `<gpx><trk><name>${name}</name>${segments}</trk></gpx>` };
}

test('measure tool', async ({ page, phone, captureScreen }) => {
  await phone.open({ camera: CAMERA });
  await pressButton(page, 'Measure');
  await captureScreen('measure-empty');
  await tapPositions({ page, phone }, ROUTE);
  await expect(page.getByText('has no mapped public access')).toBeVisible();
  await captureScreen('measure-route');
  await page.getByText('has no mapped public access').click();
  await captureScreen('measure-breakdown');
  await page.getByText('has no mapped public access').click();
  await tapPositions({ page, phone }, [ROUTE[1]]);
  await captureScreen('measure-vertex-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close the shape');
  await captureScreen('measure-self-intersection');
  await phone.map.drag(ROUTE[1], getPosition(-1.2, 1.2));
  await captureScreen('measure-area');
  await pressButton(page, 'Save route');
  await pressButton(page, 'Save');
  await captureScreen('measure-name-error');
});

test('saved routes', async ({ page, phone, captureScreen }) => {
  await phone.open({ camera: CAMERA });
  await pressButton(page, 'Routes and saved places');
  await captureScreen('library-empty');
  await pressButton(page, 'Back');
  await drawRoute({ page, phone }, ROUTE);
  await saveRoute(page, 'Ridge');
  await page.waitForTimeout(3500);
  await captureScreen('route-sheet');
  await pressButton(page, 'More options');
  await captureScreen('route-menu');
  await pressButton(page, 'Delete');
  await captureScreen('route-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Clear');
  await tapPositions({ page, phone }, ROUTE.slice(0, 1));
  await pressButton(page, 'Close Measure');
  await captureScreen('route-discard');
});

test('import', async ({ page, phone, captureScreen }) => {
  await phone.open({ camera: CAMERA });
  await pressButton(page, 'Routes and saved places');
  await pressButton(page, 'Import');
  await captureScreen('import-start');
  await chooseFile({ page, phone }, { name: 'Notes.txt', text: 'Bring the billy' });
  await captureScreen('import-refused');
  await chooseFile({ page, phone }, readFixture('googleEarth.kml'));
  await captureScreen('import-preview');
  await pressButton(page, 'Save 4 items');
  await pressButton(page, 'Import');
  await chooseFile({ page, phone }, readFixture('googleEarth.kml'));
  await captureScreen('import-nothing-new');
  await chooseFile({ page, phone }, createLongTrack(380000));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('import-reading');
  await pressButton(page, 'Cancel');
  await chooseFile({ page, phone }, createLongTrack(2000));
  await pressButton(page, 'Save 1 item');
  await pressButton(page, 'Hide Spur');
  await page.waitForTimeout(3500);
  await captureScreen('library-routes');
  await page.getByRole('button', { name: /^Pūkohu tops/ }).click();
  await phone.map.waitForIdle();
  await captureScreen('track-sheet');
  await pressButton(page, 'Edit a copy');
  await captureScreen('track-parts');
  await page.getByRole('button', { name: /^Part 1/ }).click();
  await captureScreen('track-copy');
});

test('saved places', async ({ page, phone, captureScreen }) => {
  await phone.open({ camera: CAMERA });
  await pressButton(page, 'Routes and saved places');
  await page.getByRole('radio', { name: 'Saved places' }).click();
  await captureScreen('places-empty');
  await pressButton(page, 'Back');
  await phone.map.longPress(LANDMARKS.reserve.coordinates);
  await pressButton(page, 'Save');
  await page.getByLabel('Name').fill('Car at the reserve');
  await page.getByRole('radio', { name: 'Car' }).click();
  await page.getByLabel('Note (optional)').fill('Gate is locked at dusk.');
  await captureScreen('place-editor');
  await pressButton(page, 'Save place');
  await pressButton(page, 'Remove pin');
  await phone.map.moveCamera(CAMERA);
  await pressButton(page, 'Routes and saved places');
  await page.getByRole('radio', { name: 'Saved places' }).click();
  await page.waitForTimeout(3000);
  await captureScreen('places-list');
  await page.getByRole('button', { name: /^Car at the reserve/ }).click();
  await phone.map.waitForIdle();
  await captureScreen('place-sheet');
});
