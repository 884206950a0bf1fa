import { expect } from './fixtures';

// Two clicks closer together than this are a double click, which zooms the map.
const TAP_INTERVAL_MS = 350;

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Taps each of `positions` on the map while the measure tool is open. */
export async function tapPositions({ page, phone }, positions) {
  for (const position of positions) {
    await phone.map.tap(position);
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
}

export async function drawRoute({ page, phone }, positions) {
  await pressButton(page, 'Measure');
  await expect(page.getByText('0 points')).toBeVisible();
  await tapPositions({ page, phone }, positions);
}

export async function saveRoute(page, name) {
  await pressButton(page, 'Save route');
  await page.getByLabel('Name').fill(name);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Download this area' })).toBeVisible();
}

/** Chooses `document` (`{ name, text }`) on the Import screen. */
export async function chooseFile({ page, phone }, document) {
  phone.supplyDocument(document);
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
}
