import { test } from '../support/fixtures';

const TEXT_BY_SCREEN = {
  'search-results': 'pukohu',
  'search-no-matches': 'zzz',
  'search-coordinates': 'BL36 600 794',
  'search-missing-sheet': '600 794',
  'search-outside-new-zealand': '39.8955, 176.0416',
};

const openSearch = (page) => page.getByRole('button', { name: 'Search', exact: true }).click();

test('search', async ({ page, phone, captureScreen }) => {
  await phone.open();
  await openSearch(page);
  await page.getByText(/names…$/).waitFor({ state: 'hidden' });
  await captureScreen('search-empty');
  for (const [name, text] of Object.entries(TEXT_BY_SCREEN)) {
    await page.getByRole('searchbox').fill(text);
    await captureScreen(name);
  }
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('checkbox', { name: 'Huts' }).click();
  await captureScreen('search-nearest-huts');
  await page.getByRole('button', { name: /^Whio Forks Hut/ }).click();
  await captureScreen('search-opened-result');
});

test('search without the index', async ({ page, phone, servers, captureScreen }) => {
  servers.fileStore.setFault({ type: 'status', status: 500, urlPattern: /search/ });
  await phone.open();
  await openSearch(page);
  await page.getByText('Names didn’t download.').waitFor();
  await captureScreen('search-failed');
  await phone.goOffline();
  await captureScreen('search-offline');
});
