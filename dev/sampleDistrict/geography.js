import outline from '../../assets/new-zealand-outline.json';
import { containsPoint } from '../../src/geo/bbox';
import { convertToBbox, convertToDistrictPosition } from './projection';
import { createCurve, createRandom, getDistance, parsePositions } from './shapes';

// The district is fictional but lies on the real coastline, so it agrees with the bundled outline.
const COAST_BBOX = convertToBbox(-20, -20, 20, 20);
const isNearDistrict = (coordinates) => containsPoint(COAST_BBOX, coordinates);
const islandRings = outline.geometry.coordinates.map(([ring]) => ring);
const northIslandRing = islandRings.find((ring) => ring.some(isNearDistrict));

/** The shore from south to north. */
export const COAST = createCurve(
  northIslandRing.filter(isNearDistrict).map(convertToDistrictPosition).join(' '),
  0.12,
);

export const LAND_RINGS = islandRings.map((ring) => {
  const positions = ring.map(convertToDistrictPosition);
  if (ring !== northIslandRing) return positions;
  const endIndex = ring.findLastIndex(isNearDistrict) + 1;
  return [
    ...positions.slice(0, ring.findIndex(isNearDistrict)),
    ...COAST,
    ...positions.slice(endIndex),
  ];
});

export function isOnLand([x, y]) {
  const crossings = COAST.filter((vertex, index) => {
    const next = COAST[index + 1];
    return next && vertex[1] > y !== next[1] > y && vertex[0] > x;
  });
  return crossings.length % 2 === 1;
}

export const LAKE_SHORE = createCurve(
  '-1.3,-1.9 -0.95,-1.5 -1.05,-1 -1.4,-0.65 -1.8,-0.55 -2.15,-0.8 -1.9,-1.2 -1.8,-1.7 -1.3,-1.9',
  0.16,
);

function createWatercourse(name, kind, controlText) {
  const labelLine = createCurve(controlText, 0);
  return { name, kind, line: createCurve(controlText, kind === 'river' ? 0.3 : 0.24), labelLine };
}

// Each line runs downstream.
export const WATERCOURSES = {
  waititoki: createWatercourse(
    'Waitītoki River',
    'river',
    `-4.6,6.6 -3,5.2 -1.6,3.8 -1,2.4 -0.4,1.3 0.2,0.2 0.1,-0.9 0.5,-2.1 1.6,-2.7 3,-2.4 4.4,-3.2
    5.4,-3 6.3,-3.2`,
  ),
  whio: createWatercourse('Whio Stream', 'stream', '-9,4.6 -7.4,3.6 -5.5,3.2 -3.2,2.3 -1,2.4'),
  north: createWatercourse('North Branch', 'stream', '-1.5,9.5 -0.7,7.8 -0.8,6 -1.6,3.8'),
  karearea: createWatercourse(
    'Kārearea Stream',
    'stream',
    '2.8,8.6 2.6,6.6 2,4.6 1.5,2.8 1.2,1.3 0.2,0.2',
  ),
  inlet: createWatercourse('Ruru Stream', 'stream', '-9.5,0.8 -7,0.6 -4.5,0 -3.2,-0.6 -2.15,-0.8'),
  outlet: createWatercourse('Outlet Creek', 'stream', '-1.3,-1.9 -0.5,-2.4 0.5,-2.1'),
  boundary: createWatercourse('Boundary Stream', 'stream', '6,7 5.4,5 5,2.6 4,0.2 3.2,-1 3,-2.4'),
  manuka: createWatercourse(
    'Mānuka Stream',
    'stream',
    '-10,-3.4 -7.5,-5.4 -4,-5.2 -1.4,-4.9 0.6,-4.1 1.6,-2.7',
  ),
  gorge: createWatercourse('Gorge Stream', 'stream', '8,9 8.2,6.4 8.8,4 9.6,2.2 10.5,1'),
  south: createWatercourse('Pīpipi Stream', 'stream', '-6,-9 -3,-8.3 1,-7.5 3,-7.9 4.5,-7.6'),
};

/** Grows side creeks uphill from `parents`, keeping each clear of all `occupiedPositions`. */
function growCreeks(parents, occupiedPositions, { spacing, stepCount, random }) {
  const growCreek = (mouth, initialAngle) => {
    const controlPoints = [mouth];
    let angle = initialAngle;
    while (controlPoints.length <= stepCount) {
      const [x, y] = controlPoints[0];
      const next = [x + 0.4 * Math.cos(angle), y + 0.4 * Math.sin(angle)];
      const isBlocked = occupiedPositions.some((position) => getDistance(position, next) < 0.29);
      if (isBlocked || !isOnLand(next)) break;
      controlPoints.unshift(next);
      angle += (random() - 0.5) * 0.9;
    }
    const line = controlPoints.length > 1 ? createCurve(controlPoints.join(' '), 0.18) : [];
    occupiedPositions.push(...line.filter((_, index) => index % 4 === 0));
    return line;
  };
  const creeks = [];
  for (const parent of parents) {
    let side = 1;
    for (let index = 8; index < parent.length - 8; index += Math.ceil(spacing * (0.6 + random()))) {
      const [[x, y], [upstreamX, upstreamY]] = [parent[index], parent[index - 8]];
      side = -side;
      const angle = Math.atan2(upstreamY - y, upstreamX - x) + side * (0.9 + 0.4 * random());
      creeks.push(growCreek([x, y], angle));
    }
  }
  return creeks.filter((line) => line.length > 0);
}

function createCreeks() {
  const random = createRandom(7321);
  const parents = Object.values(WATERCOURSES).map(({ line }) => line);
  const occupied = [...parents.flat(), ...LAKE_SHORE].filter((_, index) => index % 4 === 0);
  const creeks = growCreeks(parents, occupied, { spacing: 24, stepCount: 5, random });
  return [...creeks, ...growCreeks(creeks, occupied, { spacing: 18, stepCount: 2, random })];
}

export const CREEKS = createCreeks();

function createRoad(name, controlText, kind = 'road') {
  return { name, kind, line: createCurve(controlText, kind === 'highway' ? 0.05 : 0.13) };
}

export const ROADS = {
  highway: createRoad(
    'Coast Highway',
    `-13,-6.4 -9,-6.2 -6,-4.4 -3.4,-3.9 -1.2,-3.5 0.3,-2.9 1,-1.9 1.9,-1.5 3.4,-1.7 5.4,-2.2 7.8,-1.4
    9.4,1 10.4,4.4 11.6,8 12.4,11`,
    'highway',
  ),
  valley: createRoad('Waitītoki Valley Road', '1,-1.9 0.75,-1 0.7,-0.2 0.4,0.75 -0.1,1.25'),
  lake: createRoad('Lake Road', '-1.2,-3.5 -1.5,-2.8 -1.1,-2.3 -0.75,-1.6'),
  station: createRoad('Station Road', '1.9,-1.5 2.2,-0.6 2.7,0.4 3.4,1.4 4.4,2.4'),
  ruru: createRoad('Ruru Road', '-3.4,-3.9 -3.3,-2.8 -3.9,-1.8 -4.4,-0.9'),
  beach: createRoad('Pīpipi Beach Road', '0.3,-2.9 1.1,-3.6 1.7,-4.8 2.8,-6.2 4.2,-7.1'),
};

export const STREETS = [
  ['Rātā Street', '0.82,-1.3 1.75,-1.02'],
  ['Tūī Street', '0.92,-1.62 1.3,-1.5 1.82,-1.3'],
  ['School Road', '1.4,-1.66 1.3,-1.5 1.12,-0.85'],
  ['Mill Lane', '1.68,-1.55 1.45,-0.8'],
  ['Wharf Road', '5.4,-2.2 5.5,-2.5 5.9,-2.8'],
  ['Kōura Parade', '5.1,-2.55 5.5,-2.5 6.3,-2.45'],
].map(([name, text]) => ({ name, kind: 'road', line: createCurve(text, 0) }));

/** Named places; `kind` is the gazetteer's word for each. */
export const PLACES = [
  ['Tītoki Flat', 'Town', '1.45,-1.95'],
  ['Kōura Beach', 'Town', '5.8,-1.9'],
  ['Mānuka Crossing', 'Locality', '-3.6,-4.3'],
  ['Pīpipi', 'Locality', '3.4,-6.5'],
  ['Kārearea Station', 'Locality', '4.1,0.9'],
  ['Lake Kōkōwai', 'Lake', '-1.47,-1.2'],
  ['Kōura Bay', 'Bay', '7.6,-3.7'],
  ['Pūkohu Range', 'Range', '-3.6,7.8'],
  ['Pūkohu', 'Peak', '0.5,4.4'],
  ['Tōtara Knob', 'Peak', '-2.5,1.15'],
  ['Mount Hūpē', 'Peak', '-4.4,4.5'],
  ['The Anvil', 'Peak', '3.9,5.6'],
  ['Trig Hill', 'Peak', '-2.2,-6.6'],
].map(([name, kind, text]) => ({ name, kind, position: parsePositions(text)[0] }));
