const DAY_MS = 24 * 60 * 60 * 1000;

// One item of each kind. The warning is within the 7 days of pinning and the alert is past them.
const ITEMS = [
  {
    kind: 'layer',
    ageDays: 1,
    title: 'New easement to Tōtara Knob',
    body: 'A walking easement now links Lake Kōkōwai with the forest park. Keep to the marked line.',
  },
  {
    kind: 'warning',
    ageDays: 2,
    title: 'Kārearea Track closed by a slip',
    body: 'Heavy rain has brought down a slip above Kārearea Hut. The track and the hut are closed. Use the Pūkohu Summit Track instead.',
  },
  {
    kind: 'survey',
    ageDays: 4,
    title: 'How was your last trip?',
    body: 'Tell us where access was hard to find. The survey takes about three minutes.',
    url: 'https://example.org/survey',
  },
  {
    kind: 'offlineData',
    ageDays: 6,
    title: 'Kōura Coast is ready to download',
    body: 'Find it under Regions, and download it before you lose signal.',
  },
  {
    kind: 'alert',
    ageDays: 12,
    title: 'Total fire ban in the district',
    body: 'Do not light fires outdoors, including at huts and campsites. Gas cookers are allowed.',
  },
  {
    kind: 'basemap',
    ageDays: 20,
    title: 'Sharper imagery for the Waitītoki valley',
    body: 'The Imagery basemap now shows fences, farm tracks and river crossings more clearly.',
  },
  {
    kind: 'release',
    ageDays: 35,
    title: 'Welcome to Fenceline',
    body: 'See where the public may go, with or without signal. These news items are sample data.',
  },
];

/** Returns the news items, dated relative to `nowMs`. */
export function createNews(nowMs) {
  return ITEMS.map(({ ageDays, ...item }) => ({
    id: `sample-${item.kind}`,
    publishedAt: new Date(nowMs - ageDays * DAY_MS).toISOString(),
    ...item,
  }));
}
