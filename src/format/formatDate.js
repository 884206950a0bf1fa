const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Formats an ISO timestamp in the phone's time zone, or a date-only string as it stands. */
export function formatDate(isoText, { hasYear = true } = {}) {
  const date = new Date(isoText.includes('T') ? isoText : `${isoText}T12:00:00`);
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  return hasYear ? `${dayAndMonth} ${date.getFullYear()}` : dayAndMonth;
}

/** Formats a time of day: "5:58 am". */
export function formatClockTime(hours, minutes) {
  return `${hours % 12 || 12}:${String(minutes).padStart(2, '0')} ${hours < 12 ? 'am' : 'pm'}`;
}
