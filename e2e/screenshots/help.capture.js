import { getHelpArticle } from '../../src/help/helpArticles';
import { test } from '../support/fixtures';
import { openTab } from '../support/openTab';

const ILLUSTRATED_ARTICLE_IDS = [
  'emergency',
  'map-screen',
  'access-colours',
  'legal-roads',
  'rivers-and-coast',
  'boundary-accuracy',
  'coordinates',
  'data-sources',
  'fishing-licences',
];

test('Help', async ({ page, phone, captureScreen }) => {
  await phone.goOffline();
  await phone.open({ shouldWaitForMap: false });
  await openTab(page, 'Help');
  await captureScreen('help');
  for (const articleId of ILLUSTRATED_ARTICLE_IDS) {
    const { title, summary } = getHelpArticle(articleId);
    await page.getByRole('button', { name: `${title}, ${summary}` }).click();
    await captureScreen(`help-${articleId}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
  const searchField = page.getByRole('searchbox', { name: 'Search help' });
  await searchField.fill('paper road');
  await captureScreen('help-results');
  await searchField.fill('zeppelin');
  await captureScreen('help-no-results');
});
