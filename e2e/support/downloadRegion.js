import { expect } from '@playwright/test';

import { openTab } from './openTab';

/** Opens the area screen on the catalogue's `catalogueName`, or else on the current map view. */
export async function openRegionArea(page, catalogueName) {
  await openTab(page, 'Regions');
  await page.getByRole('button', { name: 'Add region' }).click();
  await page.getByRole('button', { name: catalogueName ?? 'Choose an area on the map' }).click();
  await expect(page.getByRole('slider', { name: 'North-west corner' })).toBeVisible();
}

/** Queues a region. `detail` and `basemap` are the labels of the area screen's options. */
export async function startRegionDownload(page, { catalogueName, detail, basemap } = {}) {
  await openRegionArea(page, catalogueName);
  for (const name of [detail, basemap].filter(Boolean)) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await page.getByRole('button', { name: /^Download( later)?$/ }).click();
  await expect(page.getByRole('button', { name: 'Add region' })).toBeVisible();
}

export async function waitForRegionsReady(page) {
  await expect(page.getByRole('progressbar', { name: /download$/ })).toHaveCount(0, {
    timeout: 300000,
  });
  await expect(page.getByRole('button', { name: /, Ready offline, / }).first()).toBeVisible();
}

/**
 * Downloads a region through the screens and returns to the Map tab. Without `catalogueName` it
 * covers the area around the centre of the map: at least 3 km square.
 */
export async function downloadRegion(page, options) {
  await startRegionDownload(page, options);
  await waitForRegionsReady(page);
  await openTab(page, 'Map');
}
