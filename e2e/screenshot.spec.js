import { PNG } from 'pngjs';

import { LANDMARKS } from '../dev/sampleDistrict/landmarks';
import { expect, test } from './support/fixtures';
import { addLabel, openScreenshotEditor } from './support/screenshotEditor';

const PIXEL_RATIO = 2;
const PEN_RED = [0xd9, 0x2d, 0x20];
const CAMERA = { center: LANDMARKS.noAccess.coordinates, zoom: 14 };

// These tests read the exported pixels, so they need a real screen density.
test.use({ deviceScaleFactor: 1 });

function getPixel({ data, width }, x, y) {
  const offset = 4 * (Math.round(y) * width + Math.round(x));
  return [...data.subarray(offset, offset + 3)];
}

/** Returns the pixels of `png` inside `box`, which is in points. */
function listPixels(png, box) {
  const pixels = [];
  for (let y = box.y * PIXEL_RATIO; y < (box.y + box.height) * PIXEL_RATIO; y += 1) {
    for (let x = box.x * PIXEL_RATIO; x < (box.x + box.width) * PIXEL_RATIO; x += 1) {
      pixels.push(getPixel(png, x, y));
    }
  }
  return pixels;
}

const countInkPixels = (png, box) =>
  listPixels(png, box).filter((pixel) => Math.max(...pixel) < 110).length;

function getMeanDifference(png, otherPng, box) {
  const otherChannels = listPixels(otherPng, box).flat();
  const differences = listPixels(png, box)
    .flat()
    .map((value, index) => Math.abs(value - otherChannels[index]));
  return differences.reduce((sum, difference) => sum + difference) / differences.length;
}

test.describe('on a 2x screen', () => {
  test.use({ deviceScaleFactor: PIXEL_RATIO });

  test('acceptance check 11: the saved image has the map, the stroke and the attribution', async ({
    page,
    phone,
  }) => {
    await phone.open({ camera: CAMERA });
    const mapBox = await page.getByRole('region', { name: 'Map' }).boundingBox();
    const attributionBox = await page.getByText('© Sample data').boundingBox();
    const screenPng = PNG.sync.read(await page.screenshot());

    const drag = await openScreenshotEditor(page, phone);
    await drag([0.2, 0.3], [0.8, 0.3]);
    await page.getByRole('button', { name: 'Save to photos' }).click();
    await expect(page.getByText('Saved to your photos')).toBeVisible();

    const png = PNG.sync.read((await phone.readSavedPhotos())[0]);
    expect([png.width, png.height]).toEqual([mapBox.width * 2, mapBox.height * 2]);
    expect(getPixel(png, 0.5 * png.width, 0.3 * png.height)).toEqual(PEN_RED);
    const uncoveredMapBox = { x: 0, y: 400, width: 390, height: 200 };
    expect(getMeanDifference(png, screenPng, uncoveredMapBox)).toBeLessThan(1);
    // The attribution is the last line of the image, with as much ink as it has on the screen.
    const lastLineBox = { ...attributionBox, x: 12, y: mapBox.height - 12 - attributionBox.height };
    const inkRatio = countInkPixels(png, lastLineBox) / countInkPixels(screenPng, attributionBox);
    expect(Math.abs(inkRatio - 1)).toBeLessThan(0.25);
  });
});

test('Share works when photo permission is denied', async ({ page, phone }) => {
  await phone.open({ camera: CAMERA });
  await phone.setPhotoPermission(false);
  await openScreenshotEditor(page, phone);

  await page.getByRole('button', { name: 'Save to photos' }).click();
  await expect(page.getByText('You can still share this screenshot.')).toBeVisible();
  await page.getByRole('button', { name: 'Share' }).click();

  await expect.poll(async () => (await phone.getRecords()).sharedFiles).toHaveLength(1);
  expect(PNG.sync.read((await phone.readSharedFiles())[0]).width).toBe(390);
});

test('leaving with unsaved marks asks first', async ({ page, phone }) => {
  await phone.open({ camera: CAMERA });
  await openScreenshotEditor(page, phone);
  await addLabel(page, 'Tōtara Knob');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('img', { name: 'Map screenshot, 1 mark' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: 'Layers', exact: true })).toBeVisible();
});
