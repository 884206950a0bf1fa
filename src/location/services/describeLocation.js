import { formatClockTime, formatDate } from '../../format/formatDate';
import { formatCount, formatDistance } from '../../format/formatQuantity';

const AGE_UNITS = [
  { name: 'day', durationMs: 86400000 },
  { name: 'hour', durationMs: 3600000 },
  { name: 'minute', durationMs: 60000 },
];

const PROBLEMS = {
  off: {
    icon: 'navigate-outline',
    title: 'Location is off',
    detail: 'Turn it on to see your position and what land you’re on. It works without signal.',
    action: 'locate',
  },
  denied: {
    icon: 'lock-closed-outline',
    title: 'Fenceline can’t use your location',
    detail: 'Allow it in Settings to see what land you’re on. Your position stays on this phone.',
    action: 'settings',
  },
  servicesOff: {
    icon: 'mci:crosshairs-off',
    title: 'Location is off on this phone',
    detail: 'Turn on location in your phone’s settings, then try again.',
    action: 'retry',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'Location didn’t start',
    detail: 'Your phone didn’t answer. Try again in a moment.',
    action: 'retry',
  },
  approximate: {
    icon: 'radio-outline',
    title: 'Location is approximate',
    detail: 'Turn on precise location in Settings to check what land you’re on.',
    action: 'settings',
  },
  searching: {
    icon: 'mci:satellite-variant',
    title: 'Finding your position…',
    detail: 'This is quickest under open sky',
  },
};

/** Formats the age of a fix: "just now", "25 seconds ago", "3 minutes ago". */
export function formatFixAge(ageMs) {
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (unit) return `${formatCount(Math.floor(ageMs / unit.durationMs), unit.name)} ago`;
  return ageMs < 10000 ? 'just now' : `${Math.floor(ageMs / 1000)} seconds ago`;
}

/** Formats the accuracy of a fix: "GPS ±6 m". */
export function formatAccuracy(accuracyM) {
  return accuracyM === null ? 'GPS accuracy unknown' : `GPS ±${formatDistance(accuracyM)}`;
}

/** Formats the accuracy and time of a fix, for a message that may be read much later. */
export function formatFixNote({ accuracyM, timestamp }) {
  const date = new Date(timestamp);
  const time = formatClockTime(date.getHours(), date.getMinutes());
  return `${formatAccuracy(accuracyM)} at ${time}, ${formatDate(date.toISOString())}`;
}

/**
 * Returns `{ icon, title, detail, action }` when the location state gives no position to check, or
 * `null` for a current, precise fix. `action` is locate, retry, settings or undefined.
 */
export function describeLocationProblem({ status, isApproximate }, fixAgeMs) {
  if (isApproximate) return PROBLEMS.approximate;
  if (status === 'current') return null;
  if (status !== 'stale') return PROBLEMS[status];
  return {
    icon: 'time-outline',
    title: `Last position ${formatFixAge(fixAgeMs)}`,
    detail: 'Waiting for a new one',
  };
}
