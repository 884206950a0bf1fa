import { formatDate } from '../../format/formatDate';
import { formatByteCount } from '../../format/formatQuantity';
import { getBasemap } from '../../basemaps/basemapCatalogue';
import { isUsable } from './regionStates';

const FAILURE_MESSAGES = {
  providerUnavailable: 'The map service isn’t answering',
  providerRefused: 'The map service refused the download',
  providerInvalid: 'The map didn’t arrive intact. Wi-Fi may need a sign-in',
  fileStoreUnavailable: 'The access data service isn’t answering',
  fileStoreRefused: 'The access data service refused the download',
  fileStoreInvalid: 'The access data didn’t arrive intact. Wi-Fi may need a sign-in',
  diskFull: 'Your phone is full. Free up some space',
  missingFiles: 'Some files are missing',
  storage: 'The download couldn’t be saved',
};

const formatPercent = (progress) => `${Math.round(progress * 100)}%`;

function describeStoredSize({ byteCount, completedAt }) {
  return `${formatByteCount(byteCount)} · ${formatDate(completedAt)}`;
}

/** Returns "18 of 46 MB", or "18 MB of 1.2 GB" when the units differ. */
function describeTransfer({ byteCount }, progress) {
  const [storedValue, storedUnit] = formatByteCount(byteCount * progress).split(' ');
  const totalText = formatByteCount(byteCount);
  return totalText.endsWith(storedUnit)
    ? `${storedValue} of ${totalText}`
    : `${storedValue} ${storedUnit} of ${totalText}`;
}

function describeCompleteRegion(region, { isStale }) {
  const detail = describeStoredSize(region);
  return isStale
    ? { detail, status: 'Update available', tone: 'warning', icon: 'refresh-circle' }
    : { detail, status: 'Ready offline', tone: 'success', icon: 'checkmark-circle' };
}

function describeFailedRegion(region, { progress }) {
  const status = FAILURE_MESSAGES[region.failureReason];
  const icon = 'alert-circle';
  if (isUsable(region)) {
    return { detail: 'Update stopped · Still works offline', status, tone: 'warning', icon };
  }
  const detail = region.completedAt ? 'Needs repair' : `Stopped at ${formatPercent(progress)}`;
  return { detail, status, tone: 'danger', icon };
}

function describePendingDetail(region, progress) {
  if (region.hasMissingFiles) return FAILURE_MESSAGES.missingFiles;
  if (region.completedAt) return `${formatByteCount(region.byteCount)} · Still works offline`;
  return `${describeTransfer(region, progress)} · ${getBasemap(region.basemapId).name}`;
}

function getActivityName({ state, hasMissingFiles }) {
  if (hasMissingFiles) return 'Repairing';
  return state === 'updating' ? 'Updating' : 'Downloading';
}

function describePendingRegion(region, { progress, isOnline, isRateLimited }) {
  const detail = describePendingDetail(region, progress);
  const percentText = formatPercent(progress);
  if (!isOnline) {
    const status =
      region.state === 'queued'
        ? 'Waiting for a connection'
        : `Paused at ${percentText} · No signal`;
    return { detail, status, tone: 'warning', icon: 'pause-circle' };
  }
  if (region.state === 'queued') {
    return { detail, status: 'Waiting to start', tone: 'secondaryText', icon: 'time' };
  }
  const status = `${getActivityName(region)} ${percentText}`;
  return { detail, status: isRateLimited ? `${status} · Service is busy` : status, tone: 'accent' };
}

/**
 * Returns the text of a region's card: `{ detail, status, tone, icon }`.
 * `conditions` is `{ progress, isOnline, isRateLimited, isStale }`.
 */
export function describeRegion(region, conditions) {
  if (region.state === 'complete') return describeCompleteRegion(region, conditions);
  if (region.state === 'failed') return describeFailedRegion(region, conditions);
  return describePendingRegion(region, conditions);
}
