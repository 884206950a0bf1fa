import { PINNED_KINDS } from './orderNewsItems';

/** Returns every saved item, newest first. */
export async function listNewsItems(database) {
  const rows = await database.getAll(
    `SELECT id, kind, title, body, url, published_at AS publishedAt, is_read AS isRead
     FROM news_items ORDER BY published_at DESC, id`,
  );
  return rows.map(({ isRead, ...item }) => ({ ...item, read: isRead === 1 }));
}

/** Adds new `items` and updates known ones by id, keeping their read state. */
export function mergeNewsItems(database, items) {
  // SQLite needs the WHERE clause to tell ON CONFLICT from a join constraint.
  return database.run(
    `INSERT INTO news_items (id, kind, title, body, url, published_at)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'title', value ->> 'body',
       value ->> 'url', value ->> 'publishedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET kind = excluded.kind, title = excluded.title,
       body = excluded.body, url = excluded.url, published_at = excluded.published_at`,
    [JSON.stringify(items)],
  );
}

/** Deletes the warnings and alerts that the publisher has withdrawn. Other kinds stay as history. */
export function deleteWithdrawnItems(database, publishedIds) {
  return database.run(
    `DELETE FROM news_items
     WHERE kind IN (SELECT value FROM json_each(?)) AND id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(PINNED_KINDS), JSON.stringify(publishedIds)],
  );
}

export function markNewsItemsRead(database, ids) {
  return database.run(
    'UPDATE news_items SET is_read = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}
