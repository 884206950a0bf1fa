import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeFileStore } from '../../../dev/testing/createFakeFileStore';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import NewsScreen from './NewsScreen';

const DAY_MS = 24 * 60 * 60 * 1000;

let app;
let fileStore;

function createItem(id, kind, ageDays = 0, fields = {}) {
  const publishedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  return { id, kind, title: id, body: 'Body', publishedAt, ...fields };
}

/** Runs `refresh` and then the list's deferred render, which is on a timer. */
async function runRefresh(refresh) {
  await act(() => Promise.all([refresh(), jest.runAllTimersAsync()]));
  await act(() => jest.runAllTimersAsync());
}

async function publishNews(content) {
  fileStore.files.set('news.json', Array.isArray(content) ? { items: content } : content);
  await runRefresh(app.news.refreshNews);
}

const listTitles = () =>
  screen
    .getAllByRole('heading')
    .slice(1)
    .map((heading) => heading.props.children);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  fileStore = createFakeFileStore();
  const services = createTestServices({ fetch: fileStore.fetch });
  ({ app } = await renderWithApp(<NewsScreen />, { services }));
});

test('says "Nothing yet." without news', async () => {
  await publishNews([]);

  expect(screen.getByText('Nothing yet.')).toBeOnTheScreen();
});

test('pins warnings and alerts for 7 days above the newest items', async () => {
  await publishNews([
    createItem('old alert', 'alert', 7.1),
    createItem('warning', 'warning', 6.9),
    createItem('release', 'release', 1),
    createItem('alert', 'alert', 3),
  ]);

  expect(listTitles()).toEqual(['alert', 'warning', 'release', 'old alert']);
});

test('merges by id: edits, adds and keeps items', async () => {
  await publishNews([createItem('edited', 'layer', 2), createItem('kept', 'layer', 3)]);

  await publishNews([
    createItem('edited', 'layer', 2, { title: 'new' }),
    createItem('added', 'layer'),
  ]);

  expect(listTitles()).toEqual(['added', 'new', 'kept']);
});

test('removes an alert that has left the file', async () => {
  await publishNews([createItem('lifted', 'alert'), createItem('current', 'warning')]);

  await publishNews([createItem('current', 'warning')]);

  expect(listTitles()).toEqual(['current']);
});

test('keeps an alert whose new version is malformed', async () => {
  await publishNews([createItem('slip', 'alert')]);

  await publishNews([createItem('slip', 'alert', 0, { title: '' }), createItem('other', 'layer')]);

  expect(listTitles()).toEqual(['slip', 'other']);
});

test('keeps the read state of a merged item', async () => {
  await publishNews([createItem('first', 'layer')]);
  await act(() => app.news.markAllRead());

  await publishNews([
    createItem('first', 'layer', 0, { body: 'Edited' }),
    createItem('second', 'layer'),
  ]);

  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
});

test('keeps the saved items after a malformed file', async () => {
  await publishNews([createItem('saved', 'layer')]);

  await publishNews('<html>Sign in</html>');

  expect(listTitles()).toEqual(['saved']);
  expect(screen.getByText('Showing saved news')).toBeOnTheScreen();
});

test('shows an item of an unknown kind', async () => {
  await publishNews([createItem('event', 'fieldDay')]);

  expect(listTitles()).toEqual(['event']);
});

test('fetches on pull to refresh', async () => {
  fileStore.files.set('news.json', { items: [createItem('pulled', 'layer')] });

  await runRefresh(screen.getByTestId('news-list').props.refreshControl.props.onRefresh);

  expect(listTitles()).toEqual(['pulled']);
});

test('renders only the first few of 500 items', async () => {
  await publishNews(
    Array.from({ length: 500 }, (_, index) => createItem(`item ${index}`, 'layer')),
  );

  expect(screen.getAllByTestId('news-item').length).toBeLessThan(30);
});

describe('a survey link', () => {
  const url = 'https://example.org/survey';

  beforeEach(() => publishNews([createItem('survey', 'survey', 0, { url })]));

  test('opens in the browser', async () => {
    await act(async () => fireEvent.press(screen.getByText('Take the survey')));

    expect(app.services.device.records.openedUrls).toEqual([url]);
  });

  test('is disabled offline', () => {
    act(() => app.connectivity.store.setState({ isOnline: false }));

    expect(screen.getByRole('button', { name: /Survey needs a connection/ })).toBeDisabled();
  });
});
