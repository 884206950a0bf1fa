import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';

test('Help searches, follows a link and returns on a fresh install with no network', async ({
  page,
  phone,
}) => {
  await phone.goOffline();
  await phone.open({ shouldWaitForMap: false });
  await openTab(page, 'Help');

  await page.getByRole('searchbox', { name: 'Search help' }).fill('paper road');
  await page.getByRole('button', { name: /^Legal and unformed roads/ }).click();
  await page.getByRole('link', { name: 'blocked or you are challenged' }).click();
  await expect(page.getByRole('heading', { name: 'Blocked or challenged' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Legal and unformed roads' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('searchbox', { name: 'Search help' })).toHaveValue('paper road');
  expect(phone.requests).toEqual([]);
});

test('the live position is one tap from the emergency article', async ({ page, phone }) => {
  await phone.configureLocation({ status: 'granted' });
  await phone.setPosition([171.329, -43.601]);
  await phone.open({ shouldWaitForMap: false });
  await openTab(page, 'Help');
  await page.getByRole('button', { name: /^In an emergency/ }).click();

  await page.getByRole('button', { name: 'Show my position' }).click();

  await expect(page.getByText(/^BX19 /)).toBeVisible();
});
