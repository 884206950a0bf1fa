const NEWS_KINDS = new Map([
  ['release', { label: 'Release', icon: 'sparkles', tone: 'success' }],
  ['layer', { label: 'Layer', icon: 'layers', tone: 'accent' }],
  ['basemap', { label: 'Basemap', icon: 'map', tone: 'accent' }],
  ['offlineData', { label: 'Offline data', icon: 'cloud-download', tone: 'accent' }],
  ['warning', { label: 'Warning', icon: 'warning', tone: 'warning' }],
  ['alert', { label: 'Alert', icon: 'alert-circle', tone: 'danger' }],
  ['survey', { label: 'Survey', icon: 'chatbubble-ellipses', tone: 'success' }],
]);
const UNKNOWN_KIND = { label: 'News', icon: 'newspaper', tone: 'neutral' };

/** Returns the badge of a news `kind`: `{ label, icon, tone }`. */
export function getNewsBadge(kind) {
  return NEWS_KINDS.get(kind) ?? UNKNOWN_KIND;
}
