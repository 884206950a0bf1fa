import { capitalize } from '../../format/capitalize';

// A filter is `{ activity: 'all' | 'hunting' | 'fishing', species: lowerCaseNames }`.

export function isFilterActive({ activity, species }) {
  return activity !== 'all' || species.length > 0;
}

/**
 * Returns the substrings that match `species` in a list joined as "|red deer|pig|". Sources vary in
 * precision, so "deer" also matches "red deer", and "red deer" also matches "deer".
 */
function listSpeciesPatterns(species) {
  return species.flatMap((name) => [`|${name}|`, ` ${name}|`, `|${name.split(' ').pop()}|`]);
}

/** Returns the points that offer the filter's activity and list any one of its species. */
export function filterPoints(points, { activity, species }) {
  const patterns = listSpeciesPatterns(species);
  const matchesActivity = ({ category }) =>
    activity === 'all' || category === activity || category === 'both';
  const matchesSpecies = (properties) => {
    const speciesText = `|${(properties.species ?? []).join('|')}|`.toLowerCase();
    return patterns.length === 0 || patterns.some((pattern) => speciesText.includes(pattern));
  };
  return points.filter(
    ({ properties }) => matchesActivity(properties) && matchesSpecies(properties),
  );
}

/**
 * Returns the map expression that selects hunting areas. A species filter keeps the areas that
 * list no species, and never hides a restricted or prohibited area.
 */
export function createAreaFilter({ activity, species }) {
  const isHuntingArea = ['has', 'featureId'];
  if (activity === 'fishing') return ['!', isHuntingArea];
  if (species.length === 0) return isHuntingArea;

  const areaSpecies = ['downcase', ['to-string', ['get', 'species']]];
  return [
    'any',
    ['!=', ['get', 'huntingStatus'], 'permitted'],
    ['==', areaSpecies, ''],
    ...listSpeciesPatterns(species).map((pattern) => ['in', pattern, areaSpecies]),
  ];
}

/** Summarises an active filter: "Hunting · Red deer, pig". */
export function describeFilter({ activity, species }) {
  const speciesText = species.length > 2 ? `${species.length} species` : species.join(', ');
  return [activity === 'all' ? '' : activity, speciesText]
    .filter(Boolean)
    .map(capitalize)
    .join(' · ');
}
