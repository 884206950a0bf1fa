export default `
  CREATE TABLE news_items (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    url TEXT,
    published_at TEXT NOT NULL,
    is_read INTEGER NOT NULL DEFAULT 0
  )`;
