import { convertToNztm } from './nztm';
import { formatTopo50 } from './topo50';

/** Formats `[lon, lat]` latitude first, to six decimal places: "-39.895512, 176.041583". */
export function formatDecimalDegrees([longitude, latitude]) {
  return `${latitude.toFixed(6)}, ${longitude.toFixed(6)}`;
}

/**
 * Returns `{ id, label, text }` for each format that applies at `coordinates`, with the preferred
 * `coordFormat` first. Outside the NZTM2000 range only decimal degrees apply.
 */
export function listCoordinateFormats(coordinates, coordFormat = 'decimal') {
  const decimal = {
    id: 'decimal',
    label: 'Latitude, longitude',
    text: formatDecimalDegrees(coordinates),
  };
  const position = convertToNztm(coordinates);
  if (!position) return [decimal];

  const nztm = { id: 'nztm', label: 'NZTM', text: `E ${position.easting} N ${position.northing}` };
  const topo50 = { id: 'topo50', label: 'Topo50', text: formatTopo50(position) };
  const formats = coordFormat === 'nztm' ? [nztm, decimal, topo50] : [decimal, nztm, topo50];
  return formats.filter((format) => format.text !== null);
}

/** Returns the text for Copy and Share: `title`, each format, an optional `note` and a geo link. */
export function createPositionText(coordinates, { title, note, coordFormat } = {}) {
  const formatLines = listCoordinateFormats(coordinates, coordFormat).map(
    ({ label, text }) => `${label}: ${text}`,
  );
  const geoLink = `geo:${formatDecimalDegrees(coordinates).replace(' ', '')}`;
  return [title, ...formatLines, note, geoLink].filter(Boolean).join('\n');
}
