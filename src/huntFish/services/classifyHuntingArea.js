import { isAccuracySufficient } from '../../access/services/readAccessStatus';
import { classifyPolygons, getSearchBbox } from '../../geo/classifyPolygons';
import { getHuntingStatusId, HUNTING_STATUS_IDS, isHuntingArea } from './huntingRules';

export const UNKNOWN_HUNTING_AREA = { status: 'unknown', area: null };

function groupPartsById(features) {
  const partsById = new Map();
  for (const feature of features) {
    partsById.set(feature.id, [...(partsById.get(feature.id) ?? []), feature]);
  }
  return [...partsById.values()];
}

/** Orders matches by the most restrictive area, then by the certainty of being inside. */
function compareMatches(first, second) {
  const getRank = ({ area }) => HUNTING_STATUS_IDS.indexOf(getHuntingStatusId(area.properties));
  return (
    getRank(first) - getRank(second) ||
    second.containingFeatures.length - first.containingFeatures.length ||
    Number(second.status === 'inside') - Number(first.status === 'inside')
  );
}

function findNearestResult(results) {
  return results
    .filter(({ boundaryDistanceM }) => boundaryDistanceM !== null)
    .sort((first, second) => first.boundaryDistanceM - second.boundaryDistanceM)[0];
}

/**
 * Returns `{ status, area }` for a position: inside, nearBoundary, outside or unknown. An `area`
 * comes with its `boundaryDistanceM`. Outside, `nearby` holds the nearest `area` within the search
 * radius, with its distance and bearing.
 * Areas are classified one by one, not as a union, because adjoining blocks have different rules.
 */
export function classifyHuntingArea({ coordinates, accuracyM, features, isComplete }) {
  const areas = features.filter((feature) => isHuntingArea('huntFish', feature.properties));
  const results = groupPartsById(areas).map((parts) => ({
    ...classifyPolygons({ coordinates, accuracyM, features: parts }),
    area: parts[0],
  }));
  const [match] = results.filter(({ status }) => status !== 'outside').sort(compareMatches);

  // Missing data could hold a more restrictive area, so only a prohibition stands without it.
  const isProhibited = match?.area.properties.huntingStatus === 'prohibited';
  if (!isComplete && !isProhibited) return UNKNOWN_HUNTING_AREA;
  if (match) {
    const { status, area, boundaryDistanceM } = match;
    return { status, area, boundaryDistanceM };
  }
  return { status: 'outside', area: null, nearby: findNearestResult(results) };
}

/** Classifies a position against the stored hunting areas, whatever the layer's filter. */
export async function findHuntingArea(layers, { coordinates, accuracyM }) {
  if (!isAccuracySufficient(accuracyM)) return UNKNOWN_HUNTING_AREA;
  const bbox = getSearchBbox(coordinates);
  const { features, isComplete } = await layers.queryDetail('huntFish', bbox, {
    geometryType: 'polygon',
  });
  if (!isComplete) layers.requestDetail('huntFish', bbox);
  return classifyHuntingArea({ coordinates, accuracyM, features, isComplete });
}
