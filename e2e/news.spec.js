import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';

test('acceptance check 12: cached news shows offline with "Showing saved news"', async ({
  page,
  phone,
}) => {
  await phone.open({ shouldWaitForMap: false });
  await expect(page.getByRole('tab', { name: 'News, 7 unread' })).toBeVisible();
  await phone.goOffline();
  await phone.restart({ shouldWaitForMap: false });

  await openTab(page, 'News');

  await expect(page.getByText('Showing saved news')).toBeVisible();
  await expect(page.getByTestId('news-item').first()).toContainText('Kārearea Track closed');
});

test('the unread count clears after a visit and stays clear', async ({ page, phone }) => {
  const readTab = page.getByRole('tab', { name: 'News', exact: true });
  await phone.open({ shouldWaitForMap: false });
  await openTab(page, 'News, 7 unread');

  await openTab(page, 'Settings');
  await expect(readTab).toBeVisible();
  await phone.restart({ shouldWaitForMap: false });

  await expect(readTab).toBeVisible();
});
