import { expect, test } from '../support/fixtures';
import { openTab } from '../support/openTab';

test('news', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await openTab(page, 'News');
  await captureScreen('news');
  await phone.goOffline();
  await captureScreen('news-offline');
});

test('news without items', async ({ page, phone, servers, captureScreen }) => {
  servers.fileStore.setFile('news.json', null);
  await phone.open();
  await openTab(page, 'News');
  await captureScreen('news-failed');
  servers.fileStore.setFile('news.json', { items: [] });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('data updates will appear here')).toBeVisible();
  await captureScreen('news-empty');
});
