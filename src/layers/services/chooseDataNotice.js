const createWarning = (icon, message, action) => ({ tone: 'warning', icon, message, action });

// Keyed by view status. Untinted land reads as closed, so every incomplete state has a notice.
const ACCESS_NOTICES = {
  loading: { isBusy: true, message: 'Loading access land…' },
  notStored: createWarning('alert-circle-outline', 'Access land isn’t on this phone yet', 'retry'),
  partlyStored: createWarning('alert-circle-outline', 'Access land not fully downloaded', 'retry'),
  storedAtCenter: createWarning(
    'map-outline',
    'Access land may be missing outside your saved area',
    'retry',
  ),
  notListed: createWarning('alert-circle-outline', 'Access land isn’t available just now'),
  notCovered: createWarning('help-circle-outline', 'No access data for this area'),
  partlyCovered: createWarning('help-circle-outline', 'Access data is incomplete here'),
  generalisedWithGaps: { icon: 'search-outline', message: 'Simplified. Some areas lack data.' },
  generalised: { icon: 'search-outline', message: 'Simplified. Zoom in for detail.' },
};

const INCOMPLETE_STATUSES = ['partlyStored', 'storedAtCenter', 'notStored'];
const SECONDARY_LAYER_NOUNS = {
  tracks: 'Tracks',
  huntFish: 'Hunting and fishing areas',
  huts: 'Huts',
  riverCoast: 'River and coast points',
  recSpots: 'Recreation spots',
};

function chooseAccessNotice(status, { enabled, accessOpacity, hiddenAccessTypes }) {
  if (!enabled.publicAccess) return createWarning('eye-off-outline', 'Access land is off', 'show');
  const notice = ACCESS_NOTICES[status];
  if (notice?.tone === 'warning') return notice;
  if (accessOpacity === 0) {
    return createWarning('eye-off-outline', 'Access land isn’t shaded', 'show');
  }
  if (hiddenAccessTypes.length > 0) {
    return createWarning('funnel-outline', 'Some access is hidden', 'show');
  }
  return notice;
}

/**
 * Returns the one most important reason why the map shows less than there is, or `null`.
 * Its `action` is `show` (undo the user's filters), `retry` (fetch again) or absent.
 */
export function chooseDataNotice(statusByLayerId, preferences) {
  const accessNotice = chooseAccessNotice(statusByLayerId.publicAccess, preferences);
  if (accessNotice) return accessNotice;
  const layerId = Object.keys(SECONDARY_LAYER_NOUNS).find(
    (id) => preferences.enabled[id] && INCOMPLETE_STATUSES.includes(statusByLayerId[id]),
  );
  if (!layerId) return null;
  const problem =
    statusByLayerId[layerId] === 'storedAtCenter'
      ? 'may be missing outside your saved area'
      : 'not fully downloaded';
  const message = `${SECONDARY_LAYER_NOUNS[layerId]} ${problem}`;
  return { icon: 'information-circle-outline', message, action: 'retry' };
}
