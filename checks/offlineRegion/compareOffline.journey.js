import path from 'node:path';

import sharp from 'sharp';

import { downloadRegion } from '../../e2e/support/downloadRegion';
import { expect, test } from '../../e2e/support/fixtures';
import { openTab } from '../../e2e/support/openTab';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SUNRISE_HUT = [176.167862, -39.78759];
const CATALOGUE_NAME = 'Sunrise Hut and the Waipawa';
const BASEMAP_NAMES = ['Default', 'Topographic', 'Imagery'];
const ZOOMS = [8, 12, 15, 17];
const MAP_ONLY_STYLE =
  '* { visibility: hidden !important } canvas { visibility: visible !important }';

const CHANNEL_TOLERANCE = 16;
const MAX_DIFFERENT_FRACTION = 0.005;

function measureDifferentFraction(first, second) {
  let differentCount = 0;
  for (let offset = 0; offset < first.length; offset += 3) {
    const isDifferent = (channel) =>
      Math.abs(first[offset + channel] - second[offset + channel]) > CHANNEL_TOLERANCE;
    if ([0, 1, 2].some(isDifferent)) differentCount += 1;
  }
  return differentCount / (first.length / 3);
}

/** Returns the RGB pixels of `image` inside `bbox`. Layer data beyond it is not downloaded. */
async function extractRegionPixels(phone, image, [minLon, minLat, maxLon, maxLat]) {
  const size = await sharp(image).metadata();
  const clampToImage = ([x, y]) => [
    Math.round(Math.min(size.width, Math.max(0, x))),
    Math.round(Math.min(size.height, Math.max(0, y))),
  ];
  const [left, top] = clampToImage(await phone.map.getPagePoint([minLon, maxLat]));
  const [right, bottom] = clampToImage(await phone.map.getPagePoint([maxLon, minLat]));
  const rectangle = { left, top, width: right - left, height: bottom - top };
  return sharp(image).extract(rectangle).removeAlpha().raw().toBuffer();
}

/** Returns the region's pixels for each basemap and zoom, and saves each whole view as a PNG. */
async function captureViews(page, phone, bbox, networkState) {
  const images = new Map();
  for (const basemapName of BASEMAP_NAMES) {
    await page.getByRole('button', { name: 'Basemap', exact: true }).click();
    await page.getByRole('radio', { name: new RegExp(`^${basemapName}(,|$)`) }).click();
    await page.getByRole('button', { name: 'Close' }).click();
    await phone.map.waitForIdle();
    for (const zoom of ZOOMS) {
      await phone.map.moveCamera({ center: SUNRISE_HUT, zoom });
      await phone.map.waitForIdle();
      const viewName = `${basemapName.toLowerCase()}-${zoom}`;
      const imagePath = path.join(OUTPUT_DIRECTORY, `ruahine-${viewName}.${networkState}.png`);
      const image = await page.screenshot({ path: imagePath, style: MAP_ONLY_STYLE });
      images.set(viewName, await extractRegionPixels(phone, image, bbox));
    }
  }
  return images;
}

async function deleteFirstRegion(page) {
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
}

// The offline views come first, so that nothing cached by browsing online can stand in for the
// download. The regions are then deleted, so that the online views use the provider's tiles.
test('offline views match online views', async ({ page, phone, servers }) => {
  const { regions } = servers.fileStore.readJson('manifest.json');
  const { bbox } = regions.find(({ name }) => name === CATALOGUE_NAME);
  await phone.open({ camera: { center: SUNRISE_HUT, zoom: 13 } });
  await downloadRegion(page, { catalogueName: CATALOGUE_NAME, detail: 'Full' });
  await downloadRegion(page, { detail: 'Full', basemap: 'Imagery' });
  await phone.goOffline();
  await phone.restart();
  // The provider is a separate process, which `goOffline` does not stop.
  await page.context().route(`${process.env.PROVIDER_URL}/**`, (route) => route.abort());
  const offlineImages = await captureViews(page, phone, bbox, 'offline');

  await openTab(page, 'Regions');
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'ruahine-regions.png') });
  await deleteFirstRegion(page);
  await deleteFirstRegion(page);
  await expect(page.getByText(/^0 MB used/)).toBeVisible();
  await page.context().unrouteAll();
  await phone.goOnline();
  await phone.restart();
  const onlineImages = await captureViews(page, phone, bbox, 'online');

  for (const [viewName, onlineImage] of onlineImages) {
    const fraction = measureDifferentFraction(onlineImage, offlineImages.get(viewName));
    console.log(`${viewName}: ${(fraction * 100).toFixed(2)}% of pixels differ`);
    expect.soft(fraction, viewName).toBeLessThanOrEqual(MAX_DIFFERENT_FRACTION);
  }
});
