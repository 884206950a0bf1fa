import { POSITION_DECIMAL_COUNT } from '../../geo/positions';
import { isEditableRoute } from '../../routes/services/routeGeometry';
import { getWaypointIcon } from '../../waypoints/waypointIcons';
import { EXTENSION_NAMESPACE, EXTENSION_PREFIX, EXTENSION_TAG } from './gpxExtension';

const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function escapeXml(value) {
  return String(value).replace(/[&<>"]/g, (character) => XML_ENTITIES[character]);
}

function formatPosition(position) {
  const latitude = position[1].toFixed(POSITION_DECIMAL_COUNT);
  // A tap east of the antimeridian gives a longitude over 180, which GPX does not allow.
  const longitude = position[0] - 360 * Math.round(position[0] / 360);
  return `lat="${latitude}" lon="${longitude.toFixed(POSITION_DECIMAL_COUNT)}"`;
}

function formatExtension(fields) {
  const attributes = Object.entries(fields).map(([name, value]) => `${name}="${escapeXml(value)}"`);
  return `<extensions><${EXTENSION_TAG} ${attributes.join(' ')}/></extensions>`;
}

function formatPoints(tagName, line) {
  return line.map((position) => `<${tagName} ${formatPosition(position)}/>`).join('\n');
}

export function formatWaypoint({ id, name, icon, note, coordinates, createdAt }) {
  return [
    `<wpt ${formatPosition(coordinates)}>`,
    `<name>${escapeXml(name)}</name>`,
    ...(note ? [`<desc>${escapeXml(note)}</desc>`] : []),
    `<sym>${getWaypointIcon(icon).gpxSymbol}</sym>`,
    formatExtension({ id, icon, createdAt }),
    '</wpt>',
  ].join('\n');
}

/** Formats an editable route as `<rte>` and a view-only track as `<trk>`. */
export function formatRoute(route, lines) {
  const { id, name, closed, visible, createdAt, updatedAt } = route;
  const details = [
    `<name>${escapeXml(name)}</name>`,
    formatExtension({ id, closed, visible, createdAt, updatedAt }),
  ];
  if (isEditableRoute(route)) {
    return ['<rte>', ...details, formatPoints('rtept', lines[0]), '</rte>'].join('\n');
  }
  const segments = lines.map((line) => `<trkseg>\n${formatPoints('trkpt', line)}\n</trkseg>`);
  return ['<trk>', ...details, ...segments, '</trk>'].join('\n');
}

/** Wraps formatted `elements`, which GPX 1.1 requires in the order wpt, rte, trk. */
export function formatGpx(elements) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Fenceline" xmlns="http://www.topografix.com/GPX/1/1"',
    `  xmlns:${EXTENSION_PREFIX}="${EXTENSION_NAMESPACE}">`,
    ...elements,
    '</gpx>\n',
  ].join('\n');
}
