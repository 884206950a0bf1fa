/** @jest-environment node */
import { Body, Observer, SearchRiseSet } from 'astronomy-engine';

import { formatLocalTime, getUtcOffsetMin } from './newZealandTime';
import { getSunTimes, listDaylightRows } from './sunTimes';

const AUCKLAND = [174.7633, -36.8485];
const INVERCARGILL = [168.3538, -46.4132];
const CHATHAM_ISLAND = [-176.56, -43.95];
const HOUR_MS = 3600000;
const TOLERANCE_MS = 120000;

describe('getSunTimes', () => {
  test.each([
    ['Auckland', '2027-01-15T00:00+13:00', AUCKLAND],
    ['Auckland', '2027-07-15T00:00+12:00', AUCKLAND],
    ['Invercargill', '2027-01-15T00:00+13:00', INVERCARGILL],
    ['Invercargill', '2027-07-15T00:00+12:00', INVERCARGILL],
    ['Chatham Island', '2027-01-15T00:00+13:45', CHATHAM_ISLAND],
  ])('is within 2 minutes of Astronomy Engine at %s on %s', (name, midnight, coordinates) => {
    const observer = new Observer(coordinates[1], coordinates[0], 0);
    const findEvent = (direction) =>
      SearchRiseSet(Body.Sun, observer, direction, new Date(midnight), 1).date;

    const { sunriseMs, sunsetMs } = getSunTimes(coordinates, Date.parse(midnight) + 12 * HOUR_MS);

    expect(Math.abs(sunriseMs - findEvent(1))).toBeLessThan(TOLERANCE_MS);
    expect(Math.abs(sunsetMs - findEvent(-1))).toBeLessThan(TOLERANCE_MS);
  });

  test.each([
    ['an ordinary day', '2027-01-15T00:01+13:00', '2027-01-15T23:59+13:00'],
    ['the day daylight saving ends', '2027-04-04T00:01+13:00', '2027-04-04T23:59+12:00'],
    ['the day daylight saving starts', '2027-09-26T00:01+12:00', '2027-09-26T23:59+13:00'],
  ])('returns the same times from the first to the last minute of %s', (name, first, last) => {
    expect(getSunTimes(INVERCARGILL, Date.parse(first))).toEqual(
      getSunTimes(INVERCARGILL, Date.parse(last)),
    );
  });

  test('returns null in polar day', () => {
    expect(getSunTimes([166.76, -77.85], Date.parse('2027-01-01T00:00Z'))).toBeNull();
  });
});

describe('New Zealand time', () => {
  test.each([
    ['Pacific/Auckland', AUCKLAND],
    ['Pacific/Chatham', CHATHAM_ISLAND],
  ])('matches the IANA zone %s around every transition for 10 years', (timeZone, coordinates) => {
    const format = new Intl.DateTimeFormat('en-NZ', { timeZone, timeStyle: 'short' });
    const mismatches = [];
    // Transitions fall at 14:00 UTC, so each day is sampled at that instant and just before it.
    const endMs = Date.UTC(2035, 0, 1);
    for (let dayMs = Date.UTC(2025, 0, 1, 14); dayMs < endMs; dayMs += 24 * HOUR_MS) {
      for (const timeMs of [dayMs - 60000, dayMs]) {
        const expectedText = format.format(timeMs).replace(/\s/, ' ');
        if (formatLocalTime(timeMs, coordinates) !== expectedText) mismatches.push(timeMs);
      }
    }

    expect(mismatches).toEqual([]);
  });

  test('formats the hour after noon as 12 pm', () => {
    expect(formatLocalTime(Date.parse('2027-07-15T12:05+12:00'), AUCKLAND)).toBe('12:05 pm');
  });
});

describe('listDaylightRows', () => {
  const nowMs = Date.parse('2027-07-15T12:00+12:00');
  const options = { nowMs, phoneOffsetMin: getUtcOffsetMin(nowMs, AUCKLAND) };

  test('extends the permit hours 30 minutes beyond sunrise and sunset', () => {
    expect(listDaylightRows(AUCKLAND, { ...options, hasPermitHours: true })).toEqual([
      { label: 'Daylight today', value: '7:32 am to 5:22 pm' },
      { label: 'DOC standard permit hours', value: '7:02 am to 5:52 pm' },
    ]);
  });

  test('omits the permit hours unless hasPermitHours is set', () => {
    expect(listDaylightRows(AUCKLAND, options).map((row) => row.label)).toEqual(['Daylight today']);
  });

  test('names the time zone when the phone is in another one', () => {
    const [row] = listDaylightRows(AUCKLAND, { nowMs, phoneOffsetMin: -420 });

    expect(row.value).toBe('7:32 am to 5:22 pm (NZ time)');
  });
});
