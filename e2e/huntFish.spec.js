import { LANDMARKS } from '../dev/sampleDistrict/landmarks';
import { downloadRegion } from './support/downloadRegion';
import { expect, test } from './support/fixtures';
import { openPopUp } from './support/popUps';

const { huntFishPoint, huntingPoint, permittedHuntingArea, prohibitedHuntingArea } = LANDMARKS;
const TIME_RANGE_PATTERN = /\d:\d\d am to \d:\d\d pm/;

const getSheet = (page) => page.getByTestId('sheet-content');
const getFieldRow = (page, label) => getSheet(page).getByText(label, { exact: true }).locator('..');

const listDrawnValues = async (phone, layerPattern, name) =>
  (await phone.map.getRenderedFeatures(layerPattern)).map(({ properties }) => properties[name]);

/** Downloads the valley without viewing it, then restarts offline with the user at `position`. */
async function restartOfflineAt(page, phone, position) {
  await phone.open({ camera: { center: position, zoom: 5 } });
  await downloadRegion(page, { catalogueName: 'Waitītoki Valley', detail: 'Overview' });
  await phone.goOffline();
  await phone.configureLocation({ status: 'granted' });
  await phone.setPosition(position);
  await phone.restart({ camera: { center: position, zoom: 12 } });
  await page.getByRole('button', { name: 'Locate' }).click();
}

async function openList(page) {
  await page.getByRole('button', { name: 'Layers', exact: true }).click();
  await page.getByRole('button', { name: 'List access points' }).click();
  await page.getByRole('checkbox', { name: 'Nearest' }).click();
}

test('a hunter finds the block, its rules and a way in with no signal', async ({ page, phone }) => {
  await restartOfflineAt(page, phone, permittedHuntingArea.coordinates);
  await expect(page.getByTestId('access-status-card')).toContainText(
    `In ${permittedHuntingArea.title} · Hunting permit needed`,
  );

  await openPopUp(page, phone, permittedHuntingArea);
  await expect(getSheet(page)).toContainText('Hunting here needs a DOC permit.');
  await expect(getSheet(page)).toContainText('Closures and pesticide operations are not shown.');
  await expect(getFieldRow(page, 'DOC standard permit hours')).toContainText(TIME_RANGE_PATTERN);

  await openPopUp(page, phone, prohibitedHuntingArea);
  await expect(getSheet(page)).toContainText('DOC prohibits hunting in this area.');
  await expect(page.getByText('DOC standard permit hours')).toHaveCount(0);

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await openList(page);
  await page.getByRole('radio', { name: 'Hunting' }).click();
  await page.getByRole('button', { name: huntFishPoint.title }).click();
  await expect(getFieldRow(page, 'Hunting area')).toContainText(permittedHuntingArea.title);
  await expect(getSheet(page)).toContainText(/km south-east of you/);

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByText(/access points, nearest first/)).toBeVisible();
});

test('an angler finds the nearest trout water and shares it with no signal', async ({
  page,
  phone,
}) => {
  await restartOfflineAt(page, phone, LANDMARKS.noAccess.coordinates);

  await openList(page);
  await page.getByRole('radio', { name: 'Fishing' }).click();
  await page.getByRole('button', { name: 'Species: Any' }).click();
  await page.getByRole('checkbox', { name: 'Brown trout' }).click();
  await expect(page.getByRole('button', { name: huntingPoint.title })).toHaveCount(0);
  await page.getByRole('button', { name: huntFishPoint.title }).click();

  await expect(getSheet(page)).toContainText('Public access is not permission to hunt or fish.');
  await expect(getFieldRow(page, 'Land here')).toContainText(/conservation land|road|strip/i);
  await expect(getFieldRow(page, 'Daylight today')).toContainText(TIME_RANGE_PATTERN);
  await expect(page.getByRole('button', { name: 'Website' })).toBeDisabled();
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  expect((await phone.getRecords()).sharedTexts).toEqual([
    expect.stringContaining(huntFishPoint.title),
  ]);

  await phone.restart({ camera: { center: huntFishPoint.coordinates, zoom: 11 } });
  await expect(page.getByText('Filter: Fishing · Brown trout')).toBeVisible();
  await expect
    .poll(() => listDrawnValues(phone, 'huntFish-markers', 'category'))
    .toContain('fishing');
  expect(await listDrawnValues(phone, 'huntFish-markers', 'category')).not.toContain('hunting');
});

test('a cluster counts only the filtered points and zooms in on a tap', async ({ page, phone }) => {
  const countClusteredPoints = async () =>
    Math.max(0, ...(await listDrawnValues(phone, 'huntFish-clusters', 'point_count')));
  await phone.open({ camera: { center: huntFishPoint.coordinates, zoom: 5 } });
  await expect.poll(countClusteredPoints).toBeGreaterThan(0);
  const unfilteredCount = await countClusteredPoints();

  await openList(page);
  await page.getByRole('radio', { name: 'Hunting' }).click();
  const rows = page.getByRole('button', { name: /of map centre$/ });
  await expect(rows).not.toHaveCount(unfilteredCount);
  await expect.poll(countClusteredPoints).toBe(await rows.count());

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await phone.map.waitForIdle();
  await phone.map.tap(huntFishPoint.coordinates);
  await expect.poll(async () => (await phone.map.getCamera()).zoom).toBeGreaterThan(6);
});

test('a tap beside a track highlights it and gives its length', async ({ page, phone }) => {
  const { coordinates, title } = LANDMARKS.multiPartTrack;
  await phone.open({ camera: { center: coordinates, zoom: 13 } });
  const [x, y] = await phone.map.getPagePoint(coordinates);

  await page.mouse.click(x + 9, y + 9);

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(
    getSheet(page)
      .getByText(/^\d+\.\d km$/)
      .first(),
  ).toBeVisible();
  await expect.poll(() => phone.map.getRenderedFeatures('selection-line')).not.toEqual([]);
});
