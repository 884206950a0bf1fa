import { LANDMARKS } from '../dev/sampleDistrict/landmarks';
import { expect, test } from './support/fixtures';

async function searchFor(page, text) {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill(text);
}

test('finds a hut and opens its pop-up after a restart with no signal', async ({ page, phone }) => {
  const hutResult = page.getByRole('button', { name: new RegExp(`^${LANDMARKS.hut.title}, Hut`) });
  await phone.open();
  await searchFor(page, 'whio forks');
  await hutResult.waitFor();
  await phone.goOffline();
  await phone.restart();

  await searchFor(page, 'whio forks');
  await hutResult.click();

  await expect(page.getByRole('heading', { name: LANDMARKS.hut.title })).toBeVisible();
  await expect(page.getByText(/^\d+ bunks$/)).toBeVisible();
});

test('drops the pin on pasted coordinates', async ({ page, phone }) => {
  await phone.open();
  await searchFor(page, '39°53′43.8″S 176°02′29.76″E');

  await page.getByRole('searchbox').press('Enter');

  await expect(page.getByText('E 1860047 N 5579412')).toBeVisible();
  await expect.poll(async () => (await phone.map.getCamera()).center[0]).toBeCloseTo(176.0416, 3);
});
