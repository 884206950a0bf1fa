import Flatbush from 'flatbush';

import { measureDistanceM } from '../../src/geo/measure';
import { createSearchKey } from '../../src/search/services/createSearchKey';
import {
  SEARCH_FORMAT_VERSION,
  UNITS_PER_DEGREE,
} from '../../src/search/services/parseSearchIndex';
import { compareIds, parseRecord } from '../features/createRecords';
import { findInteriorPoint } from '../geometry/findInteriorPoint';
import { createHashedFile } from '../output/createHashedFile';

const MAX_LOCALITY_DISTANCE_M = 60000;
// Entries with one name are the same place within these distances: the parcels of a park, or a hut
// that is also in the gazetteer.
const SAME_SHAPE_DISTANCE_M = 10000;
const SAME_POINT_DISTANCE_M = 500;

function findPosition({ kind, parts: [part] }, bbox) {
  if (kind === 'point') return part;
  return kind === 'line' ? part[Math.floor(part.length / 2)] : findInteriorPoint(part, bbox);
}

/** Lists an entry for each titled record, largest first. `layerId` is `null` for the gazetteer. */
export function listSearchEntries(records, layerId) {
  return records
    .filter(({ title }) => title)
    .sort((first, second) => second.sizeM - first.sizeM || compareIds(first, second))
    .map((record) => {
      const feature = parseRecord(record);
      const { title, locality, accessType, category, kind, isClosed } = feature.properties;
      return {
        key: createSearchKey(title),
        title,
        locality,
        layerId,
        category: layerId ? (accessType ?? category) : kind,
        isClosed,
        featureId: layerId ? feature.id : '',
        coordinates: findPosition(feature, record.bbox),
        mergeDistanceM:
          record.kind === 'point'
            ? SAME_POINT_DISTANCE_M
            : Math.max(SAME_SHAPE_DISTANCE_M, 2 * record.sizeM),
      };
    });
}

function mergeEntries(entries) {
  const entriesByKey = new Map();
  for (const entry of entries.filter(({ key }) => key)) {
    const sameKeyEntries = entriesByKey.get(entry.key) ?? [];
    const isMerged = sameKeyEntries.some(
      ({ layerId, coordinates, mergeDistanceM }) =>
        (entry.layerId === layerId || entry.layerId === null) &&
        measureDistanceM(coordinates, entry.coordinates) <= mergeDistanceM,
    );
    if (!isMerged) entriesByKey.set(entry.key, [...sameKeyEntries, entry]);
  }
  return [...entriesByKey.keys()].sort().flatMap((key) => entriesByKey.get(key));
}

/** Returns a function that describes an entry's position by the nearest of `towns`. */
function createLocalityLookup(towns) {
  if (towns.length === 0) return () => '';
  const index = new Flatbush(towns.length);
  for (const { coordinates } of towns) index.add(...coordinates);
  index.finish();
  return ({ key, coordinates }) => {
    const isOtherTown = (id) => towns[id].key !== key;
    const town = towns[index.neighbors(...coordinates, 1, Infinity, isOtherTown)[0]];
    const isNear =
      town && measureDistanceM(coordinates, town.coordinates) <= MAX_LOCALITY_DISTANCE_M;
    return isNear ? `near ${town.title}` : '';
  };
}

/** Returns the distinct `values` and, for each value, its index among them. */
function encodeDictionary(values) {
  const distinctValues = [...new Set(values)];
  const indexByValue = new Map(distinctValues.map((value, index) => [value, index]));
  return [distinctValues, values.map((value) => indexByValue.get(value))];
}

/** Returns the search index file, in the columnar format that `parseSearchIndex` reads. */
export function createSearchFile(allEntries, localityKinds) {
  const entries = mergeEntries(allEntries);
  const findLocality = createLocalityLookup(
    entries.filter(({ layerId, category }) => !layerId && localityKinds.includes(category)),
  );
  const [kindTexts, kindIndexes] = encodeDictionary(
    entries.map(({ layerId, category, isClosed }) =>
      JSON.stringify({ layerId, category, isClosed }),
    ),
  );
  const [localities, localityIndexes] = encodeDictionary(
    entries.map((entry) => entry.locality ?? findLocality(entry)),
  );
  const listUnits = (axis) =>
    entries.map(({ coordinates }) => Math.round(coordinates[axis] * UNITS_PER_DEGREE));
  const searchIndex = {
    formatVersion: SEARCH_FORMAT_VERSION,
    kinds: kindTexts.map((text) => JSON.parse(text)),
    localities,
    keys: entries.map(({ key }) => ` ${key}\n`).join(''),
    titles: entries.map(({ title }) => title),
    featureIds: entries.map(({ featureId }) => featureId),
    kindIndexes,
    localityIndexes,
    longitudes: listUnits(0),
    latitudes: listUnits(1),
  };
  const file = createHashedFile('search', 'json', JSON.stringify(searchIndex));
  return { ...file, entryCount: entries.length };
}
