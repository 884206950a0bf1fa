export const PINNED_KINDS = ['warning', 'alert'];
const PINNED_DURATION_MS = 7 * 24 * 60 * 60 * 1000;

export function isNewsItemPinned({ kind, publishedAt }, now) {
  return PINNED_KINDS.includes(kind) && now - Date.parse(publishedAt) < PINNED_DURATION_MS;
}

/** Moves the pinned members of `items`, which are newest first, to the top. */
export function orderNewsItems(items, now) {
  return [
    ...items.filter((item) => isNewsItemPinned(item, now)),
    ...items.filter((item) => !isNewsItemPinned(item, now)),
  ];
}
