import { formatCount, formatHectares, formatLength } from '../../format/formatQuantity';

/** Returns a route's measurements on one line: "3.42 km · 12.30 ha · 5 points". */
export function describeRoute({ lengthM, areaM2, vertexCount, lineCount }) {
  return [
    formatLength(lengthM),
    areaM2 !== null && formatHectares(areaM2),
    lineCount > 1 ? formatCount(lineCount, 'part') : formatCount(vertexCount, 'point'),
  ]
    .filter(Boolean)
    .join(' · ');
}
