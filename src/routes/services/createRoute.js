import { nameSchema } from '../../format/userText';
import { createOutlinePath } from './createOutlinePath';
import { measureGeometry, MIN_VERTEX_COUNT } from './routeGeometry';

/** Returns a complete route: the given fields, validated, with their derived measurements. */
export function createRoute({ id, name, lines, closed, visible, createdAt, updatedAt }) {
  if (lines.length === 0 || lines.some((line) => line.length < MIN_VERTEX_COUNT)) {
    throw new Error(`Route "${name}" needs lines of at least ${MIN_VERTEX_COUNT} positions.`);
  }
  const measurements = measureGeometry({ lines, closed });
  return {
    id,
    name: nameSchema.parse(name),
    lines,
    closed,
    visible,
    ...measurements,
    outline: createOutlinePath(lines, measurements.bbox),
    createdAt,
    updatedAt,
  };
}
