import { MARKER_STYLES } from './markerStyles';

// The first category of a layer is the marker of a missing or unknown category.
const CATEGORIES_BY_LAYER = {
  huntFish: ['both', 'hunting', 'fishing'],
  huts: ['hut', 'campsite'],
  riverCoast: ['river', 'lake', 'coast'],
  recSpots: ['other', 'picnic', 'swimming', 'viewpoint', 'boatRamp', 'climbing', 'mountainBiking'],
};

const getClosedMarkerId = (category) =>
  MARKER_STYLES[`${category}-closed`] ? `${category}-closed` : category;

/** Returns the marker of a point of `layerId`, or `null` for a layer without markers. */
export function getMarkerId(layerId, { category, isClosed }) {
  const categories = CATEGORIES_BY_LAYER[layerId];
  if (!categories) return null;
  const knownCategory = categories.includes(category) ? category : categories[0];
  return isClosed ? getClosedMarkerId(knownCategory) : knownCategory;
}

/** Lists every marker that `layerId` can draw, in the order of `MARKER_STYLES`. */
export function listMarkerIds(layerId) {
  const markerIds = CATEGORIES_BY_LAYER[layerId].flatMap((id) => [id, getClosedMarkerId(id)]);
  return Object.keys(MARKER_STYLES).filter((id) => markerIds.includes(id));
}

/** Returns the map expression that is equivalent to `getMarkerId`. */
export function createMarkerExpression(layerId) {
  const matchCategory = (isClosed) => [
    'match',
    ['to-string', ['get', 'category']],
    ...CATEGORIES_BY_LAYER[layerId].flatMap((category) => [
      category,
      getMarkerId(layerId, { category, isClosed }),
    ]),
    getMarkerId(layerId, { isClosed }),
  ];
  return ['case', ['==', ['get', 'isClosed'], true], matchCategory(true), matchCategory(false)];
}
