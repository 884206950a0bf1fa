import { createLandmark, LANDMARKS } from '../dev/sampleDistrict/landmarks';
import { downloadRegion } from './support/downloadRegion';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { chooseFile, drawRoute, pressButton, saveRoute } from './support/routeSteps';

const ONE_KILOMETRE_DEG = 1000 / 111195;
const START = LANDMARKS.noAccess.coordinates;
const ONE_KILOMETRE_NORTH = [START[0], START[1] + ONE_KILOMETRE_DEG];
const CAMERA = { center: START, zoom: 13.5 };

const getLength = (page) => page.getByTestId('drawing-length');
const readLengthKm = async (page) => parseFloat(await getLength(page).textContent());

async function deleteRoute(page, name) {
  await pressButton(page, `More options for ${name}`);
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this route?')).toBeVisible();
  await pressButton(page, 'Delete');
}

async function openLibrary(page) {
  await pressButton(page, 'Close');
  await pressButton(page, 'Routes and saved places');
}

test('acceptance check 8: measures 1 km, saves it as "Ridge" and deletes it', async ({
  page,
  phone,
}) => {
  await phone.open({ camera: CAMERA });

  await drawRoute({ page, phone }, [START, ONE_KILOMETRE_NORTH]);
  await expect(getLength(page)).toHaveText(/^(99\d m|1\.0[01] km)$/);

  await saveRoute(page, 'Ridge');
  await expect.poll(() => phone.map.getRenderedFeatures('drawing-vertices')).toEqual([]);
  await openLibrary(page);
  await expect(page.getByRole('button', { name: /^Ridge, / })).toBeVisible();

  await deleteRoute(page, 'Ridge');
  await expect(page.getByText('Tap Measure to draw one.')).toBeVisible();
});

test('drags a vertex without panning the map', async ({ page, phone }) => {
  await phone.open({ camera: CAMERA });
  await drawRoute({ page, phone }, [START, ONE_KILOMETRE_NORTH]);
  const expectedCamera = await phone.map.getCamera();

  await phone.map.drag(START, [START[0], START[1] - ONE_KILOMETRE_DEG / 4]);

  await expect.poll(() => readLengthKm(page)).toBeCloseTo(1.25, 1);
  expect(await phone.map.getCamera()).toEqual(expectedCamera);
});

test('keeps an unsaved shape over a tab change and a restart', async ({ page, phone }) => {
  await phone.open({ camera: CAMERA });
  const corner = [START[0] + 0.005, START[1]];
  await drawRoute({ page, phone }, [START, ONE_KILOMETRE_NORTH, corner, START]);
  const summary = await page.getByText(/ ha · 3 points$/).textContent();

  await openTab(page, 'Settings');
  await openTab(page, 'Map');
  await expect(page.getByText(summary)).toBeVisible();

  await phone.restart();
  await pressButton(page, 'Measure');
  await expect(page.getByText(summary)).toBeVisible();
});

test('plans a route to a hut offline, then exports, deletes and imports it', async ({
  page,
  phone,
}) => {
  const hut = LANDMARKS.hut;
  const accessWarning = page.getByText(/has no mapped public access/);
  await phone.open({ camera: { center: LANDMARKS.outsideCoverage.coordinates, zoom: 13 } });
  await downloadRegion(page, { catalogueName: 'Waitītoki Valley', detail: 'Overview' });
  await phone.goOffline();
  await phone.restart();

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('whio forks');
  await page.getByRole('button', { name: new RegExp(`^${hut.title}, Hut`) }).click();
  await pressButton(page, 'Close');
  await phone.map.moveCamera({ center: createLandmark(0.3, 0.6).coordinates, zoom: 12 });
  await drawRoute({ page, phone }, [START, createLandmark(0.4, 1.9).coordinates, hut.coordinates]);
  await expect(accessWarning).toBeVisible();
  await expect(page.getByText(/is unknown/)).toBeHidden();
  await expect.poll(() => phone.map.getRenderedFeatures('route-access-none')).not.toEqual([]);

  await saveRoute(page, 'Whio & Pūkohu');
  const expectedWarning = await accessWarning.textContent();
  await pressButton(page, 'Export');
  await expect.poll(phone.readSharedFiles).toHaveLength(1);
  const [exportedFile] = await phone.readSharedFiles();
  await openLibrary(page);
  await deleteRoute(page, 'Whio & Pūkohu');

  await pressButton(page, 'Import');
  await chooseFile({ page, phone }, { name: 'Whio.gpx', text: exportedFile });
  await pressButton(page, 'Save 1 item');
  await page.getByRole('button', { name: /^Whio & Pūkohu, / }).click();
  await expect(accessWarning).toHaveText(expectedWarning);
  await pressButton(page, 'Export');
  await expect.poll(phone.readSharedFiles).toHaveLength(2);
  expect(String((await phone.readSharedFiles()).at(-1))).toBe(String(exportedFile));
});
