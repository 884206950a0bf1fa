import { COAST, CREEKS, LAKE_SHORE, PLACES, WATERCOURSES, isOnLand } from './geography';
import { CELL_SIZE_KM, COLUMN_COUNT, createDistanceGrid, createGrid } from './grid';
import { getDistance, sampleNoise } from './shapes';

const PEAK_POSITIONS = PLACES.filter(({ kind }) => kind === 'Peak').map(({ position }) => position);
// Stands of trees on the farmland.
const REMNANTS = [
  { center: [-0.45, -0.25], radiusKm: 0.35 },
  { center: [2.4, -3.5], radiusKm: 0.6 },
  { center: [-2.2, -6.5], radiusKm: 0.9 },
];

/** The smoothstep function: 0 at `start`, 1 at `end`. */
function smoothStep(start, end, value) {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

function sampleFractalNoise(x, y, wavelengthKm) {
  const sampleOctave = (scale) =>
    sampleNoise((x * scale) / wavelengthKm + scale, (y * scale) / wavelengthKm) / scale;
  return sampleOctave(1) + sampleOctave(2.1) + sampleOctave(4.3);
}

/** Returns the distance into the range, which fills the north-west; negative on the farmland. */
export function getRangeDepth(x, y) {
  return 0.9 * y - 0.42 * x - 1.1;
}

/** Returns 1 in the district, falling to 0 at its rounded border. */
export function getDistrictWeight(x, y) {
  const radius = Math.cbrt(Math.abs(x / 13.4) ** 3 + Math.abs(y / 11.4) ** 3);
  return smoothStep(0.97, 0.62, radius + 0.06 * sampleNoise(x / 4, y / 4));
}

/** Creates a grid of the distance inland from the coast, which is 0 at sea. */
function createInlandGrid() {
  let isLand = true;
  const distances = createDistanceGrid(COAST, 2);
  return createGrid((x, y, index) => {
    // Along a row, land changes to sea only where the coast is close.
    if (index % COLUMN_COUNT === 0) isLand = true;
    if (distances[index] < 2 * CELL_SIZE_KM) isLand = isOnLand([x, y]);
    return isLand ? distances[index] : 0;
  });
}

/** Creates a grid of darkness from 0 to 1, for light from the north-west. */
function createShadeGrid(elevations) {
  const getGradient = (index, stride) =>
    (elevations[index + stride] - elevations[index - stride] || 0) / (2000 * CELL_SIZE_KM);
  return elevations.map((_, index) => {
    const [east, north] = [getGradient(index, 1), getGradient(index, COLUMN_COUNT)];
    return Math.max(0, Math.tanh(0.75 * (north - east) + 0.55 * Math.hypot(east, north)));
  });
}

/**
 * Creates the district's grids. Height grows with the distance from water, so valleys follow the
 * rivers. `bushDensities` is above 0 where there is bush.
 */
export function createTerrain() {
  const riverPositions = Object.values(WATERCOURSES).flatMap(({ line }) => line);
  const riverDistances = createDistanceGrid(riverPositions, 2);
  const creekDistances = createDistanceGrid([...riverPositions, ...CREEKS.flat()], 1);
  const lakeDistances = createDistanceGrid(LAKE_SHORE, 1.4);
  const inlandDistances = createInlandGrid();

  const elevations = createGrid((x, y, index) => {
    const depth = getRangeDepth(x, y);
    const valleyFloorM = 130 * smoothStep(-7, 0, depth) + 420 * smoothStep(-1, 8, depth);
    const ruggedness = 0.17 + 0.83 * smoothStep(-1.6, 2.2, depth) + 0.2 * smoothStep(-3, -7, y);
    const ridgeM = 520 * smoothStep(-0.3, 2, riverDistances[index]);
    const spurM = 330 * Math.tanh(creekDistances[index] * 1.7);
    const roughness = 1 + 0.16 * sampleFractalNoise(x, y, 1.5);
    const peakDistance = Math.min(...PEAK_POSITIONS.map((peak) => getDistance(peak, [x, y])));
    const peakM = 260 * Math.exp(-peakDistance * 2.2);
    const reliefM = ((ridgeM + spurM) * roughness + peakM) * ruggedness;
    const lakeWeight = smoothStep(0.3, 1.4, lakeDistances[index]);
    const coastWeight = Math.sqrt(inlandDistances[index] / 2);
    return (valleyFloorM + reliefM * lakeWeight) * coastWeight * getDistrictWeight(x, y);
  });

  const bushDensities = createGrid((x, y, index) => {
    const rangeDensity = Math.max(-0.8, Math.min(1.6, getRangeDepth(x, y) + 0.2));
    const gullyDensity = 0.55 * smoothStep(0.2, 0, creekDistances[index]);
    const remnantDistances = REMNANTS.map(
      ({ center, radiusKm }) => getDistance(center, [x, y]) / radiusKm,
    );
    const remnantDensity = 1.6 * smoothStep(1.6, 0.4, Math.min(...remnantDistances));
    const density =
      rangeDensity + gullyDensity + remnantDensity + 0.42 * sampleFractalNoise(x + 40, y, 1.7);
    const weight = getDistrictWeight(x, y) * smoothStep(0, 0.4, inlandDistances[index]);
    return density - 3 * (1 - weight) ** 2;
  });

  return { elevations, shades: createShadeGrid(elevations), bushDensities, inlandDistances };
}
