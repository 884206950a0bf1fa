import { LANDMARKS } from '../dev/sampleDistrict/landmarks';
import {
  downloadRegion,
  openRegionArea,
  startRegionDownload,
  waitForRegionsReady,
} from './support/downloadRegion';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';

const TILE_URL_PATTERN = /\d+\/\d+\/\d+\.pbf/;
const HUT_CAMERA = { center: LANDMARKS.hut.coordinates, zoom: 13 };
const SMALL_REGION = { catalogueName: 'Waitītoki Valley', detail: 'Overview' };

const listTileUrls = (servers) =>
  servers.mapSource.requests.map(({ url }) => url).filter((url) => TILE_URL_PATTERN.test(url));

const listProperty = async (phone, layerPattern, name) =>
  (await phone.map.getRenderedFeatures(layerPattern)).map(({ properties }) => properties[name]);

const countStoredFeatures = async (phone) =>
  (await phone.map.getRenderedFeatures(/-stored$/)).length;

async function dragCorner(page, phone, name, [offsetX, offsetY]) {
  const { x, y, width, height } = await page.getByRole('slider', { name }).boundingBox();
  const [startX, startY] = [x + width / 2, y + height / 2];
  await phone.map.dragPoint([startX, startY], [startX + offsetX, startY + offsetY]);
}

const readProgress = async (page) =>
  Number(await page.getByRole('progressbar', { name: /download$/ }).getAttribute('aria-valuenow'));

test('acceptance check 6: a dragged rectangle downloads and renders after a restart offline', async ({
  page,
  phone,
  servers,
}) => {
  // The map starts zoomed out, so only the download can store the detailed access land.
  await phone.open({ camera: { ...HUT_CAMERA, zoom: 5 } });
  await openRegionArea(page);
  await phone.map.moveCamera({ ...HUT_CAMERA, zoom: 11.5 });
  const tileCountText = await page.getByText(/^\d+ tiles$/).textContent();
  await dragCorner(page, phone, 'South-east corner', [-70, -60]);
  await expect(page.getByText(/^\d+ tiles$/)).not.toHaveText(tileCountText);
  await expect(page.getByText('Zoom 10–14')).toBeVisible();

  servers.mapSource.setFault({ type: 'delay', delayMs: 150, urlPattern: TILE_URL_PATTERN });
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect.poll(() => readProgress(page), { intervals: [50] }).toBeGreaterThan(0);
  await waitForRegionsReady(page);

  await phone.goOffline();
  await phone.restart({ camera: HUT_CAMERA });

  await expect.poll(() => countStoredFeatures(phone)).toBeGreaterThan(0);
  await expect
    .poll(() => listProperty(phone, /labels-stored$/, 'name'))
    .toContainEqual(expect.stringMatching(/[āēīōū]/));
  expect(await listProperty(phone, 'access-fill', 'title')).toContain('Pūkohu Forest Park');
  expect(await listProperty(phone, 'huts-markers', 'title')).toContain(LANDMARKS.hut.title);
  await phone.map.tap(LANDMARKS.hut.coordinates);
  await expect(page.getByRole('heading', { name: LANDMARKS.hut.title })).toBeVisible();
});

test('acceptance check 7: a download pauses without a network and resumes where it was', async ({
  page,
  phone,
  servers,
}) => {
  await phone.open();
  await openRegionArea(page, SMALL_REGION.catalogueName);
  await phone.map.waitForIdle();
  servers.mapSource.setFault({ type: 'hang', urlPattern: TILE_URL_PATTERN, skipCount: 80 });
  servers.mapSource.clearRequests();
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect.poll(() => listTileUrls(servers).length).toBeGreaterThan(80);
  await expect.poll(() => readProgress(page)).toBeGreaterThan(30);
  const earliestUrls = listTileUrls(servers).slice(0, 40);

  await phone.goOffline();
  await expect(page.getByText(/^Paused at \d+%/)).toBeVisible();
  const pausedProgress = await readProgress(page);
  servers.mapSource.clearRequests();
  await phone.goOnline();
  servers.mapSource.setFault({ type: 'delay', delayMs: 200, urlPattern: TILE_URL_PATTERN });

  await expect(page.getByText(/^Downloading \d+%/)).toBeVisible();
  expect(await readProgress(page)).toBeGreaterThanOrEqual(pausedProgress);
  await waitForRegionsReady(page);
  expect(listTileUrls(servers).filter((url) => earliestUrls.includes(url))).toEqual([]);
});

test('a stored map draws when the phone is online but requests hang', async ({
  page,
  phone,
  servers,
}) => {
  await phone.open();
  await downloadRegion(page, SMALL_REGION);
  [servers.mapSource, servers.fileStore].forEach((server) => server.setFault({ type: 'hang' }));

  await phone.restart({ camera: HUT_CAMERA, shouldWaitForMap: false });

  // Well inside the 15 s request timeout.
  await expect.poll(() => countStoredFeatures(phone), { timeout: 10000 }).toBeGreaterThan(0);
});

test('a region draws offline above its maximum zoom and at country scale', async ({
  page,
  phone,
}) => {
  await phone.open();
  await downloadRegion(page, SMALL_REGION);
  await phone.goOffline();

  for (const zoom of [17, 4]) {
    await phone.map.moveCamera({ ...HUT_CAMERA, zoom });

    await expect.poll(() => countStoredFeatures(phone), `zoom ${zoom}`).toBeGreaterThan(0);
  }
});

test('an imagery region replaces a basemap that is not stored', async ({ page, phone }) => {
  await phone.open({ camera: HUT_CAMERA });
  await startRegionDownload(page, { ...SMALL_REGION, basemap: 'Imagery' });
  await waitForRegionsReady(page);
  await phone.goOffline();
  await openTab(page, 'Regions');

  await page.getByRole('button', { name: /^Waitītoki Valley, Ready offline/ }).click();

  await expect(page.getByText(/Showing.*Imagery/)).toBeVisible();
  await expect
    .poll(async () => (await phone.map.getRenderedFeatures('region-outline')).length)
    .toBeGreaterThan(0);
});
