import { PLACES, WATERCOURSES } from './geography';
import { LANDMARKS, createLandmark } from './landmarks';
import { describePhotos } from './photos';
import { createPointFeature } from './shapes';

const MANAGER = 'Pūkohu District Council';

// [landmark, category, description, facilities]
const WATER_ACCESS_POINTS = [
  [
    LANDMARKS.riverAccess,
    'river',
    'A shingle beach where the stream joins the river.',
    ['Parking'],
  ],
  [
    createLandmark(3.2, -1, 'Boundary Stream ford'),
    'river',
    'Stepping stones and a grassy bank.',
    [],
  ],
  [createLandmark(-1.4, -0.65, 'North shore'), 'lake', 'A sheltered, shallow bay.', ['Jetty']],
  [createLandmark(5.9, -2.8, 'Kōura Beach'), 'coast', 'Steps over the dunes.', ['Toilets']],
  [createLandmark(4.2, -7.1, 'Pīpipi Beach'), 'coast', 'Rock pools at low tide.', ['Parking']],
];
const RECREATION_SPOTS = [
  [LANDMARKS.recreationSpot, 'viewpoint', 'Looks over the lake to the coast.', ['Seat']],
  [createLandmark(5.1, -2.65, 'Domain picnic area'), 'picnic', 'Tables in the shade.', ['Toilets']],
  [createLandmark(4, 0.2, 'Blue Pool'), 'swimming', 'Deep, clear and cold.', []],
  [createLandmark(6.5, -2.85, 'Kōura Bay ramp'), 'boatRamp', 'For small boats.', ['Parking']],
  [createLandmark(3.8, 5.2, 'Anvil Crag'), 'climbing', 'Twenty bolted routes.', []],
  [
    createLandmark(2.6, -3.8, 'Mill Forest trails'),
    'mountainBiking',
    'Grades 2 to 4.',
    ['Parking'],
  ],
  [createLandmark(-0.7, -3.3, 'Old lime kiln'), 'other', 'A historic site by the highway.', []],
];

function createSpots(rows, properties) {
  return rows.map(([landmark, category, description, facilities]) =>
    createPointFeature(landmark, { category, description, facilities, ...properties }),
  );
}

export function createRiverCoastFeatures() {
  const access = 'On foot along a marked path';
  return createSpots(WATER_ACCESS_POINTS, { access, manager: 'Pūkohu Regional Council' });
}

export function createRecreationSpotFeatures() {
  return createSpots(RECREATION_SPOTS, { manager: MANAGER, ...describePhotos('lake-day') });
}

export function createGazetteerFeatures() {
  const watercourses = Object.values(WATERCOURSES).map(({ name, kind, line }) => ({
    name,
    kind: kind === 'river' ? 'River' : 'Stream',
    position: line[Math.floor(line.length / 2)],
  }));
  return [...PLACES, ...watercourses].map(({ name, kind, position }) =>
    createPointFeature({ position, title: name }, { kind }),
  );
}
