import { z } from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  normalizeName,
  normalizeNote,
  truncateText,
} from '../../format/userText';
import { roundPosition } from '../../geo/positions';
import { isRing, MIN_VERTEX_COUNT } from '../../routes/services/routeGeometry';
import { findIconIdBySymbol, WAYPOINT_ICONS } from '../../waypoints/waypointIcons';
import { ImportError } from './ImportError';
import { MAX_TRACK_POINT_COUNT } from './importLimits';

const timestampSchema = z.iso.datetime().nullable().catch(null);

const extensionSchema = z.object({
  id: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .nullable()
    .catch(null),
  icon: z
    .enum(WAYPOINT_ICONS.map(({ id }) => id))
    .nullable()
    .catch(null),
  closed: z.stringbool().catch(false),
  visible: z.stringbool().catch(true),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Rejects NaN, values out of range, and the 0,0 that a receiver without a fix records. */
function isValidPosition(position) {
  const isInRange = Math.abs(position[0]) <= 180 && Math.abs(position[1]) < 90;
  return isInRange && (position[0] !== 0 || position[1] !== 0);
}

function chooseName(name, defaultName) {
  return truncateText(normalizeName(name ?? '') || defaultName, MAX_NAME_LENGTH);
}

function countPositions(lines) {
  return lines.reduce((count, line) => count + line.length, 0);
}

/** Returns `{ route, skippedPointCount }` for a route item; `route` is `null` if no line is left. */
export function normalizeRouteItem(item, defaultName) {
  const pointCount = countPositions(item.lines);
  if (pointCount > MAX_TRACK_POINT_COUNT) {
    const message = `A track has ${pointCount} points; expected at most ${MAX_TRACK_POINT_COUNT}.`;
    throw new ImportError('tooManyPoints', message);
  }
  const lines = item.lines
    .map((line) => line.filter(isValidPosition).map(roundPosition))
    .filter((line) => line.length >= MIN_VERTEX_COUNT);
  if (lines.length === 0) return { route: null, skippedPointCount: 0 };

  const { id, closed, visible, createdAt, updatedAt } = extensionSchema.parse(item.extension ?? {});
  return {
    route: {
      id,
      name: chooseName(item.name, defaultName),
      lines,
      closed: Boolean(closed || item.isPolygon) && isRing(lines),
      visible,
      createdAt,
      updatedAt,
    },
    skippedPointCount: pointCount - countPositions(lines),
  };
}

/** Returns the waypoint of a waypoint item, or `null` when its position is invalid. */
export function normalizeWaypointItem(item, defaultName) {
  if (!isValidPosition(item.coordinates)) return null;
  const { id, icon, createdAt } = extensionSchema.parse(item.extension ?? {});
  return {
    id,
    name: chooseName(item.name, defaultName),
    icon: icon ?? findIconIdBySymbol(item.symbol ?? ''),
    note: truncateText(normalizeNote(item.note), MAX_NOTE_LENGTH),
    coordinates: roundPosition(item.coordinates),
    createdAt,
  };
}
