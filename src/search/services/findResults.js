import { getBboxCenter } from '../../geo/bbox';
import { createRanker } from './createRanker';
import { createSearchKey } from './createSearchKey';
import { querySearchIndex } from './querySearchIndex';

export const MAX_RESULT_COUNT = 30;

/** The filter chips. `layerId` is `null` for place names, and absent for the user's own items. */
export const SEARCH_FILTERS = [
  { id: 'huts', label: 'Huts', icon: 'mci:home-variant', layerId: 'huts' },
  { id: 'tracks', label: 'Tracks', icon: 'mci:hiking', layerId: 'tracks' },
  { id: 'huntFish', label: 'Hunt & fish', icon: 'mci:fish', layerId: 'huntFish' },
  { id: 'access', label: 'Access land', icon: 'mci:texture-box', layerId: 'publicAccess' },
  { id: 'placeNames', label: 'Place names', icon: 'location', layerId: null },
  { id: 'saved', label: 'Saved', icon: 'bookmark' },
];

function listSavedItems({ routes, waypoints }) {
  return [
    ...routes.map(({ id, name, bbox }) => ({
      type: 'route',
      id,
      title: name,
      coordinates: getBboxCenter(bbox),
    })),
    ...waypoints.map(({ id, name, icon, coordinates }) => ({
      type: 'waypoint',
      id,
      title: name,
      category: icon,
      coordinates,
    })),
  ];
}

function findSavedResults(savedItems, ranker) {
  return listSavedItems(savedItems).flatMap((item) => {
    const matchRank = ranker.rankKey(` ${createSearchKey(item.title)}\n`);
    if (matchRank === null) return [];
    return [{ ...item, key: item.id, score: ranker.getScore(matchRank, ...item.coordinates) }];
  });
}

/**
 * Returns the best matches for `text` in `index` (which may be `null`) and the user's `routes` and
 * `waypoints`, by match and then nearness to `origin`. A `filter` without text lists the nearest.
 * A result's `type` is `feature`, `placeName`, `route` or `waypoint`.
 */
export function findResults({ text, filter, origin, index, routes, waypoints }) {
  const ranker = createRanker(text, origin);
  const isListingNearest = filter && text.trim() === '';
  if (ranker.requiredSubstring === '' && !isListingNearest) return [];

  const includesKind = ({ layerId }) => !filter || filter.layerId === layerId;
  const indexResults = index
    ? querySearchIndex(index, ranker, { maxCount: MAX_RESULT_COUNT, includesKind })
    : [];
  const savedResults =
    !filter || filter.id === 'saved' ? findSavedResults({ routes, waypoints }, ranker) : [];
  return [...savedResults, ...indexResults]
    .sort((first, second) => first.score - second.score)
    .slice(0, MAX_RESULT_COUNT);
}
