import { createStore } from 'zustand/vanilla';

import { scheduleRefreshes } from '../fileStore/scheduleRefreshes';
import {
  deleteWithdrawnItems,
  listNewsItems,
  markNewsItemsRead,
  mergeNewsItems,
} from './services/newsRepository';
import { listPublishedIds, parseNews } from './services/parseNews';

/** Holds the publisher's news: `{ items, isRefreshing, hasFailed }`, with items newest first. */
export async function createNewsModule({ userDatabase, connectivity, layers }) {
  const items = await listNewsItems(userDatabase);
  const store = createStore(() => ({ items, isRefreshing: false, hasFailed: false }));
  let controller = null;
  let currentRun = null;

  async function runRefresh() {
    controller = new AbortController();
    store.setState({ isRefreshing: true });
    try {
      const content = await layers.fileStore.fetchJson('news.json', { signal: controller.signal });
      await mergeNewsItems(userDatabase, parseNews(content));
      await deleteWithdrawnItems(userDatabase, listPublishedIds(content));
      store.setState({ items: await listNewsItems(userDatabase), hasFailed: false });
    } catch {
      store.setState({ hasFailed: true });
    }
    currentRun = null;
    store.setState({ isRefreshing: false });
  }

  /** Merges news.json into the saved items when online. A failure sets `hasFailed`. */
  async function refreshNews() {
    if (!connectivity.store.getState().isOnline) return;
    currentRun ??= runRefresh();
    await currentRun;
  }

  async function markAllRead() {
    const unreadIds = store.getState().items.flatMap((item) => (item.read ? [] : [item.id]));
    if (unreadIds.length === 0) return;
    try {
      await markNewsItemsRead(userDatabase, unreadIds);
      store.setState({ items: await listNewsItems(userDatabase) });
    } catch (error) {
      console.warn(`Marking ${unreadIds.length} news items as read failed: ${error.message}`);
    }
  }

  function start() {
    const stopRefreshes = scheduleRefreshes({
      connectivity,
      refresh: refreshNews,
      hasFailed: () => store.getState().hasFailed,
    });
    return () => {
      stopRefreshes();
      controller?.abort();
    };
  }

  return { store, refreshNews, markAllRead, start };
}
