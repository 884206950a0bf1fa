const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** Formats `value` with thousands separators: "1,340". */
export function formatNumber(value, decimalCount = 0) {
  // Rounding first turns a small negative value into "0" instead of "-0".
  const roundedValue = Number(value.toFixed(decimalCount));
  const [integerPart, fractionPart] = roundedValue.toFixed(decimalCount).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

/** Formats a count with its noun: "1 point", "5 points". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a measured length: "640 m", "3.42 km". */
export function formatLength(lengthM) {
  return Math.round(lengthM) < 1000
    ? `${Math.round(lengthM)} m`
    : `${formatNumber(lengthM / 1000, 2)} km`;
}

/** Formats an approximate distance: "8 m", "210 m", "2.4 km", "130 km". */
export function formatDistance(distanceM) {
  if (distanceM < 20) return `${Math.round(distanceM)} m`;
  if (distanceM < 995) return `${Math.round(distanceM / 10) * 10} m`;
  return `${formatNumber(distanceM / 1000, distanceM < 99950 ? 1 : 0)} km`;
}

/** Formats an area in hectares: "0.032 ha", "4.25 ha", "7,408 ha". */
export function formatHectares(areaM2) {
  const areaHa = areaM2 / 10000;
  if (areaHa < 0.1) return `${formatNumber(areaHa, 3)} ha`;
  return `${formatNumber(areaHa, areaHa < 100 ? 2 : 0)} ha`;
}

/** Formats a parcel's area: "320 m²", "4.25 ha". */
export function formatArea(areaM2) {
  return areaM2 < 1000 ? `${formatNumber(areaM2)} m²` : formatHectares(areaM2);
}

/** Formats a size in decimal units: "0.4 MB", "84 MB", "21.4 GB". */
export function formatByteCount(byteCount) {
  if (byteCount >= 999.5e6) return `${formatNumber(byteCount / 1e9, 1)} GB`;
  if (byteCount >= 9.95e6 || byteCount === 0) return `${formatNumber(byteCount / 1e6)} MB`;
  return `${formatNumber(Math.max(0.1, byteCount / 1e6), 1)} MB`;
}

/** Names the nearest of the eight compass points: "north-east". */
export function formatDirection(bearingDeg) {
  return COMPASS_POINTS[Math.round(((bearingDeg + 360) % 360) / 45) % COMPASS_POINTS.length];
}
