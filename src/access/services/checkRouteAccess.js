import { assertNotAborted } from '../../app/assertNotAborted';
import { yieldToEventLoop } from '../../app/yieldToEventLoop';
import { appendPieces, classifyLegs, getLegsBbox, summarizeStretches } from './classifyRouteAccess';
import { listRouteLegs } from './listRouteLegs';

const MAX_CHUNK_SEGMENT_COUNT = 125;
const MAX_CHUNK_LENGTH_M = 10000;
// Only the start of a longer route fetches missing data, so an import cannot download the country.
const MAX_FETCHED_LENGTH_M = 100000;

function groupLegsByLength(legs) {
  const groups = [];
  let lengthM = Infinity;
  for (const leg of legs) {
    if (lengthM >= MAX_CHUNK_LENGTH_M) {
      groups.push([]);
      lengthM = 0;
    }
    groups[groups.length - 1].push(leg);
    lengthM += leg.lengthM;
  }
  return groups;
}

/** Yields `{ legs, progress }` in route order, each bounded in vertex count and in length. */
function* generateChunks(lines) {
  const vertexCount = lines.reduce((count, line) => count + line.length, 0);
  let lineOffset = 0;
  for (const [lineIndex, line] of lines.entries()) {
    for (let start = 0; start < line.length - 1; start += MAX_CHUNK_SEGMENT_COUNT) {
      const positions = line.slice(start, start + MAX_CHUNK_SEGMENT_COUNT + 1);
      const progress = (lineOffset + start + positions.length) / vertexCount;
      const groups = groupLegsByLength(listRouteLegs(positions, lineIndex));
      yield* groups.map((legs) => ({ legs, progress }));
    }
    lineOffset += line.length;
  }
}

/**
 * Resolves to the result of `classifyRouteAccess` for `lines` on the stored full-detail data of the
 * `layers` module. It yields between chunks, reports `onProgress(fraction)` and rejects when
 * `signal` aborts. Missing data is requested, so call it again when `dataRevision` increases.
 */
export async function checkRouteAccess(layers, lines, { signal, onProgress } = {}) {
  const stretches = [];
  let checkedLengthM = 0;
  for (const { legs, progress } of generateChunks(lines)) {
    const bbox = getLegsBbox(legs);
    const { features, missingBboxes, isComplete } = await layers.queryDetail('publicAccess', bbox, {
      geometryType: 'polygon',
      signal,
    });
    await yieldToEventLoop();
    assertNotAborted(signal);
    if (!isComplete && checkedLengthM < MAX_FETCHED_LENGTH_M) {
      layers.requestDetail('publicAccess', bbox);
    }
    appendPieces(stretches, classifyLegs({ legs, features, missingBboxes }));
    checkedLengthM += legs.reduce((lengthM, leg) => lengthM + leg.lengthM, 0);
    onProgress?.(progress);
  }
  return summarizeStretches(stretches);
}
