import { compareIds, createRecords, parseRecord } from '../features/createRecords';
import { runMapshaper } from '../geometry/runMapshaper';
import { hashContent } from '../output/createHashedFile';

// Smaller parcels cannot be told apart at overview zooms, and would dominate the running time.
const MIN_PARCEL_SIZE_M = 200;

// Separately simplified neighbours leave slivers between them, which gap-fill-area closes.
const DISSOLVE_COMMANDS =
  '-i input.json -dissolve2 accessType,title copy-fields=manager gap-fill-area=1km2 -explode';

function createInputFeature(record) {
  const { properties, parts } = parseRecord(record);
  const { accessType, title = '', manager = '' } = properties;
  return {
    type: 'Feature',
    properties: { accessType, title, manager: title && manager },
    geometry: { type: 'MultiPolygon', coordinates: parts },
  };
}

/** Merges adjoining parcels of one access type and title, so that a park is a single shape. */
export async function dissolveAccessRecords(records) {
  const features = records
    .filter(({ sizeM }) => sizeM >= MIN_PARCEL_SIZE_M)
    .sort(compareIds)
    .map(createInputFeature);
  if (features.length === 0) return [];
  const dissolvedFeatures = await runMapshaper(DISSOLVE_COMMANDS, {
    'input.json': { type: 'FeatureCollection', features },
  });
  return dissolvedFeatures
    .filter(({ geometry }) => geometry)
    .flatMap(({ properties, geometry }) =>
      createRecords({
        id: `overview-${hashContent(JSON.stringify(geometry))}`,
        properties: Object.fromEntries(Object.entries(properties).filter(([, value]) => value)),
        kind: 'polygon',
        parts: [geometry.coordinates],
      }),
    );
}
