import { expect } from '@playwright/test';

/** Opens the screenshot editor and returns `drag(start, end)`, in fractions of its canvas. */
export async function openScreenshotEditor(page, phone) {
  await page.getByRole('button', { name: 'Screenshot' }).click();
  const canvas = page.getByRole('img', { name: /^Map screenshot/ });
  await expect(canvas).toBeVisible();
  return async function drag(start, end) {
    const { x, y, width, height } = await canvas.boundingBox();
    const toPagePoint = (fractions) => [x + fractions[0] * width, y + fractions[1] * height];
    await phone.map.dragPoint(toPagePoint(start), toPagePoint(end));
  };
}

/** Adds the first label, which appears at the centre of the canvas. */
export async function addLabel(page, text) {
  await page.getByRole('radio', { name: 'Text' }).click();
  await page.getByRole('textbox', { name: 'Label text' }).fill(text);
  await page.getByRole('button', { name: 'Done' }).click();
}
