import { getTilesetDirectory } from '../../src/basemaps/tilesets';
import {
  openRegionArea,
  startRegionDownload,
  waitForRegionsReady,
} from '../support/downloadRegion';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/openTab';

const TILE_URL_PATTERN = /\d+\/\d+\/\d+\.(pbf|webp)/;

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

test('adding a region', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await openTab(page, 'Regions');
  await captureScreen('regions-empty');
  await pressButton(page, 'Add region');
  await captureScreen('regions-add');
  await page.getByRole('searchbox').fill('nowhere');
  await captureScreen('regions-add-no-match');

  await pressButton(page, 'Choose an area on the map');
  await phone.map.waitForIdle();
  await captureScreen('regions-area');
  await phone.map.moveCamera({ zoom: 4.5 });
  await captureScreen('regions-area-too-large');
  await phone.setFreeBytes(150e6);
  await phone.map.moveCamera({ zoom: 11 });
  await captureScreen('regions-area-no-space');
});

test('adding a region before any connection', async ({ page, phone, captureScreen }) => {
  await phone.goOffline();
  await phone.open();
  await openTab(page, 'Regions');
  await pressButton(page, 'Add region');
  await captureScreen('regions-add-offline');
});

test('the catalogue before the first manifest', async ({ page, phone, servers, captureScreen }) => {
  servers.fileStore.setFault({ type: 'hang' });
  await phone.open({ shouldWaitForMap: false });
  await openTab(page, 'Regions');
  await pressButton(page, 'Add region');
  await captureScreen('regions-add-loading');
  await page.getByText('The list couldn’t be loaded.').waitFor({ timeout: 60000 });
  await captureScreen('regions-add-failed');
});

test('a repair that is rate-limited', async ({ page, phone, servers, captureScreen }) => {
  await phone.open();
  await startRegionDownload(page, { catalogueName: 'Waitītoki Valley' });
  await waitForRegionsReady(page);
  await page.evaluate((path) => window.preview.files.remove(path), getTilesetDirectory('vector'));
  const fault = { type: 'status', status: 429, urlPattern: TILE_URL_PATTERN, skipCount: 60 };
  servers.mapSource.setFault(fault);
  await phone.restart({ shouldWaitForMap: false });
  await openTab(page, 'Regions');
  await expect(page.getByText(/^Repairing .* Service is busy/)).toBeVisible();
  await captureScreen('regions-repairing');
});

test('the region list', async ({ page, phone, servers, captureScreen }) => {
  await phone.open();
  await startRegionDownload(page, { catalogueName: 'Waitītoki Valley' });
  await waitForRegionsReady(page);
  const manifest = servers.fileStore.readJson('manifest.json');
  const layers = manifest.layers.map((layer) => ({ ...layer, version: layer.version + 1 }));
  servers.fileStore.setFile('manifest.json', { ...manifest, layers });
  await phone.restart();
  await startRegionDownload(page, { catalogueName: 'Kōura Coast' });
  await waitForRegionsReady(page);

  await openRegionArea(page, 'Pūkohu Range');
  await phone.map.waitForIdle();
  await captureScreen('regions-area-catalogue');
  const fault = { urlPattern: TILE_URL_PATTERN, skipCount: 150 };
  servers.mapSource.setFault({ ...fault, type: 'status', status: 503 });
  await pressButton(page, /^Download$/);
  await expect(page.getByRole('button', { name: /^Retry/ })).toBeVisible();
  servers.mapSource.setFault({ ...fault, type: 'delay', delayMs: 10000 });
  await startRegionDownload(page, { basemap: 'Imagery' });
  await expect(page.getByText(/^Downloading [1-9]\d%/)).toBeVisible();
  await captureScreen('regions-list');

  await pressButton(page, /^Update/);
  await phone.goOffline();
  await captureScreen('regions-list-paused');
  await pressButton(page, /^Cancel/);
  await captureScreen('regions-cancel');
  await pressButton(page, 'Keep going');
  await pressButton(page, 'Options for Kōura Coast');
  await captureScreen('regions-menu');
  await pressButton(page, 'Rename');
  await captureScreen('regions-rename');
  await pressButton(page, /^Cancel$/);
  await pressButton(page, 'Options for Kōura Coast');
  await pressButton(page, 'Delete');
  await captureScreen('regions-delete');
  await pressButton(page, /^Cancel$/);
  await pressButton(page, /^Kōura Coast, /);
  await phone.map.waitForIdle();
  await captureScreen('regions-outline');
});
