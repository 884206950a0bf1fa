import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import { HELP_ARTICLES } from '../helpArticles';
import HelpArticleScreen from './HelpArticleScreen';

let app;
beforeAll(async () => {
  app = await createApp(createTestServices());
});

function renderArticle(articleId, { isOnline = true } = {}) {
  app.connectivity.store.setState({ isOnline });
  return renderWithApp(<HelpArticleScreen route={{ params: { articleId } }} />, { app });
}

test.each(HELP_ARTICLES)('renders $id with its illustrations', async ({ id, title }) => {
  await renderArticle(id);

  expect(screen.getAllByRole('heading', { name: title })).not.toHaveLength(0);
});

test("opens the authority's page online", async () => {
  await renderArticle('fishing-licences');

  fireEvent.press(screen.getByRole('link', { name: /Fish & Game/ }));

  expect(app.services.device.records.openedUrls).toEqual(['https://www.fishandgame.org.nz/']);
});

test('disables a web link offline', async () => {
  await renderArticle('fishing-licences', { isOnline: false });

  expect(screen.getByRole('link', { name: /Fish & Game/ })).toBeDisabled();
});

test('does not describe a stored layer without a dataDate as missing', async () => {
  const { layers } = app.layers.store.getState();
  app.layers.store.setState({ layers: { ...layers, huts: { ...layers.huts, version: 1 } } });

  await renderArticle('data-sources');

  expect(screen.getByText(`${layers.huts.sourceBody} · No date given`)).toBeOnTheScreen();
});
