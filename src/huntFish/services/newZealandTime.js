export const MINUTE_MS = 60000;
const STANDARD_OFFSET_MIN = 12 * 60;
const CHATHAM_EXTRA_OFFSET_MIN = 45;
const APRIL = 3;
const SEPTEMBER = 8;

/** Returns the instant of 2 am standard time on the first Sunday on or after a date. */
function getTransitionMs(year, monthIndex, earliestDay) {
  const weekday = new Date(Date.UTC(year, monthIndex, earliestDay)).getUTCDay();
  const sunday = earliestDay + ((7 - weekday) % 7);
  return Date.UTC(year, monthIndex, sunday, 2) - STANDARD_OFFSET_MIN * MINUTE_MS;
}

/** The Chatham Islands are the only part of the map east of the antimeridian. */
export function isOnChathamTime([longitude]) {
  return longitude < 0;
}

/**
 * Returns the UTC offset of civil time at `coordinates` at `timeMs`, without Intl, whose time zone
 * support varies on Hermes. Daylight saving runs from the last Sunday in September to the first
 * Sunday in April.
 */
export function getUtcOffsetMin(timeMs, coordinates) {
  const year = new Date(timeMs).getUTCFullYear();
  const isDaylightSaving =
    timeMs < getTransitionMs(year, APRIL, 1) || timeMs >= getTransitionMs(year, SEPTEMBER, 24);
  return (
    STANDARD_OFFSET_MIN +
    (isDaylightSaving ? 60 : 0) +
    (isOnChathamTime(coordinates) ? CHATHAM_EXTRA_OFFSET_MIN : 0)
  );
}

/** Formats `timeMs` in the civil time of `coordinates`: "5:58 am". */
export function formatLocalTime(timeMs, coordinates) {
  const localDate = new Date(timeMs + getUtcOffsetMin(timeMs, coordinates) * MINUTE_MS);
  const hour = localDate.getUTCHours();
  const minuteText = String(localDate.getUTCMinutes()).padStart(2, '0');
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'am' : 'pm'}`;
}
