import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeFileStore, createPoint } from '../../../dev/testing/createFakeFileStore';
import { createSearchIndexJson } from '../../../dev/testing/createSearchIndexJson';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import SearchScreen from './SearchScreen';

jest.mock('../../navigation/useShowMap', () => ({ useShowMap: () => () => {} }));

const HUT = { layerId: 'huts', id: 'hut-1', category: 'hut', title: 'Crow Hut' };
const UNSTORED_TRACK = { layerId: 'tracks', id: 'track-1', category: 'council', title: 'Tui Walk' };

async function renderSearch(text, { indexFile } = {}) {
  const fileStore = createFakeFileStore();
  fileStore.publishLayer({ id: 'huts', features: [createPoint(HUT.id, [176, -40], HUT)] });
  fileStore.manifest.searchIndex = { version: 1, url: 'search.json' };
  fileStore.files.set('search.json', indexFile ?? createSearchIndexJson([HUT, UNSTORED_TRACK]));
  const app = await createApp(createTestServices({ fetch: fileStore.fetch }));
  await app.layers.synchronize();
  await app.search.storeIndex();
  await app.search.loadIndex();
  await renderWithApp(<SearchScreen />, { app });
  fireEvent.changeText(screen.getByLabelText('Name or coordinates'), text);
  return app;
}

test('opens the pop-up of a stored feature', async () => {
  const app = await renderSearch('crow');

  fireEvent.press(await screen.findByText('Crow Hut'));

  await waitFor(() => expect(app.map.store.getState().sheet?.params.featureId).toBe(HUT.id));
});

test('marks a closed hut as closed', async () => {
  await renderSearch('crow', { indexFile: createSearchIndexJson([{ ...HUT, isClosed: true }]) });

  expect(await screen.findByText('Closed hut')).toBeTruthy();
});

test('drops a titled pin for a feature that is not stored', async () => {
  const app = await renderSearch('tui');

  fireEvent.press(await screen.findByText('Tui Walk'));

  await waitFor(() => expect(app.pin.store.getState().pin?.title).toBe('Tui Walk'));
});

test('asks for the sheet of a bare Topo50 reference', async () => {
  await renderSearch('600 794');

  expect(await screen.findByText('Which map sheet?')).toBeTruthy();
});

test('warns about coordinates outside New Zealand', async () => {
  await renderSearch('39.8955, 176.0416');

  expect(await screen.findByText(/^Outside New Zealand/)).toBeTruthy();
});

test('says that names are missing, not that nothing matches, without an index', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  await renderSearch('crow', { indexFile: 'not JSON' });

  expect(await screen.findByText('Names didn’t download.')).toBeTruthy();
  expect(screen.queryByText('No matches')).toBeNull();
});
