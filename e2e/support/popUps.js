import { expect } from '@playwright/test';

const SHEET_SETTLE_MS = 1200;

/** Taps a landmark at `zoom`, picks it from the chooser if one opens, and waits for its pop-up. */
export async function openPopUp(page, phone, { coordinates, title }, zoom = 13.5) {
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  if (await closeButton.isVisible()) await closeButton.click();
  await phone.map.moveCamera({ center: coordinates, zoom });
  await phone.map.tap(coordinates);

  const heading = page.getByRole('heading', { name: title, exact: true });
  const chooserRow = page.getByTestId('sheet-content').getByRole('button', { name: `${title},` });
  await expect(heading.or(chooserRow)).toBeVisible();
  if (await chooserRow.isVisible()) await chooserRow.click();
  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeVisible();
  await phone.map.waitForIdle();
}

/** Drags the open sheet to its full height and scrolls its content to the end. */
export async function scrollSheetToEnd(page) {
  const content = page.getByTestId('sheet-content');
  await content.hover({ trial: true, position: { x: 10, y: 10 } });
  // Scrolling a control into view also scrolls the clipped ancestors, which a phone never does.
  await content.evaluate((element) => {
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      parent.scrollTop = 0;
    }
  });
  const { x, y } = await content.boundingBox();
  await page.mouse.move(x + 10, y - 20);
  await page.mouse.down();
  await page.mouse.move(x + 10, 100, { steps: 10 });
  await page.mouse.up();
  // The sheet resets its scroll position until it has settled at its full height.
  await page.waitForTimeout(SHEET_SETTLE_MS);
  await content.evaluate((element) => {
    element.scrollTop = element.scrollHeight;
  });
}
