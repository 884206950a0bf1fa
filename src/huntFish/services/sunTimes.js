import { getTimes } from 'suncalc';

import { formatLocalTime, getUtcOffsetMin, isOnChathamTime, MINUTE_MS } from './newZealandTime';

// DOC's standard permit allows no hunting from 30 minutes after sunset to 30 before sunrise.
const PERMIT_MARGIN_MS = 30 * MINUTE_MS;

/**
 * Returns sunrise and sunset on the New Zealand date of `nowMs`, or `null` when the sun does not
 * rise and set. Both are rounded inwards to the minute, so permit hours are never overstated.
 */
export function getSunTimes(coordinates, nowMs) {
  const [longitude, latitude] = coordinates;
  const utcOffsetMin = getUtcOffsetMin(nowMs, coordinates);
  const { sunrise, sunset } = getTimes(new Date(nowMs), latitude, longitude, 0, utcOffsetMin);
  if (!sunrise || !sunset) return null;
  return {
    sunriseMs: Math.ceil(sunrise / MINUTE_MS) * MINUTE_MS,
    sunsetMs: Math.floor(sunset / MINUTE_MS) * MINUTE_MS,
  };
}

function formatTimeRange(startMs, endMs, coordinates, phoneOffsetMin) {
  const range = `${formatLocalTime(startMs, coordinates)} to ${formatLocalTime(endMs, coordinates)}`;
  if (phoneOffsetMin === getUtcOffsetMin(startMs, coordinates)) return range;
  return `${range} (${isOnChathamTime(coordinates) ? 'Chatham Islands' : 'NZ'} time)`;
}

/**
 * Returns the pop-up rows for today's daylight and, when `hasPermitHours`, the permit hours.
 * A row names its time zone when the phone's clock (`phoneOffsetMin`) differs from it.
 */
export function listDaylightRows(coordinates, { nowMs, phoneOffsetMin, hasPermitHours }) {
  const sunTimes = getSunTimes(coordinates, nowMs);
  if (!sunTimes) return [];

  const createRow = (label, marginMs) => ({
    label,
    value: formatTimeRange(
      sunTimes.sunriseMs - marginMs,
      sunTimes.sunsetMs + marginMs,
      coordinates,
      phoneOffsetMin,
    ),
  });
  const daylightRow = createRow('Daylight today', 0);
  return hasPermitHours
    ? [daylightRow, createRow('DOC standard permit hours', PERMIT_MARGIN_MS)]
    : [daylightRow];
}
