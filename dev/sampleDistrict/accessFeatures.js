import { COAST, LAKE_SHORE, ROADS, STREETS, WATERCOURSES } from './geography';
import { LANDMARKS } from './landmarks';
import {
  closeRing,
  createCurve,
  createFeature,
  createPolygonFeature,
  createStrip,
  offsetLine,
  parsePositions,
  sliceLine,
} from './shapes';

const STRIP_PARCEL_VERTEX_COUNT = 70;
const CROWN = 'Department of Conservation';
const COUNCIL = 'Pūkohu District Council';
const PROPERTIES_BY_ACCESS_TYPE = {
  conservationLand: { agencyType: 'Conservation park', manager: CROWN },
  marginalStrip: { agencyType: 'Marginal strip', manager: CROWN },
  reserve: { agencyType: 'Recreation reserve', manager: COUNCIL },
  esplanade: { agencyType: 'Esplanade reserve', manager: COUNCIL },
  easement: { agencyType: 'Walkway easement', purpose: 'Access on foot', manager: COUNCIL },
  legalRoad: { agencyType: 'Road parcel', manager: COUNCIL },
  unformedRoad: { agencyType: 'Unformed legal road', manager: COUNCIL },
  other: { agencyType: 'Public access area', purpose: 'Access on foot in daylight' },
};

// Surveyed boundaries are straight; natural ones follow a ridge or the bush edge.
const DIVIDING_RIDGE = createCurve('1.3,2 0.9,3.2 1.1,5.2 1.6,8.2', 0.25);

export const FOREST_PARK_RING = [
  ...parsePositions('-3.2,8.6 -3,4.4 -3,0.45 -1.9,0.45 -1.9,0.9 -0.6,0.9 -0.6,1.45 0.3,1.45'),
  ...createCurve('0.55,1.9 1.3,2', 0.3).slice(0, -1),
  ...DIVIDING_RIDGE,
];
export const STEWARDSHIP_RING = [
  ...parsePositions('2.2,1.9 2.6,2.6 3.8,2.6 3.8,3.4'),
  ...createCurve('4.9,3.5 6.2,4.4 6.8,7', 0.3),
  ...[...DIVIDING_RIDGE].reverse(),
];
export const ECOLOGICAL_AREA_RING = [
  ...parsePositions('-3,0.45 -3,4.4'),
  ...createCurve('-3.2,8.6 -6.4,7.8 -9.4,5.2 -9.6,1.6', 0.2),
  ...parsePositions('-8.4,1.4 -8.4,-1.2 -4.9,-0.9 -4.9,-0.3 -3.8,-0.2'),
];
export const TRIG_HILL_RING = parsePositions('-3.1,-7.3 -1.4,-7 -1.3,-6.1 -2.2,-5.8 -3.2,-6.2');
export const SCENIC_RESERVE_RING = [
  ...offsetLine(sliceLine(WATERCOURSES.waititoki.line, '0.2,0.15 0.1,-0.5'), -55),
  ...parsePositions('-0.45,-0.68 -0.5,-0.52 -0.78,-0.6 -0.95,-0.1'),
];

export const EASEMENT_LINE = createCurve('-1.8,-0.5 -1.6,0.1 -1.7,0.5 -1.5,0.92', 0.15);

function describeParcel(accessType, title, properties) {
  return { accessType, title, ...PROPERTIES_BY_ACCESS_TYPE[accessType], ...properties };
}

function createParcel(accessType, title, ringText, properties) {
  const description = describeParcel(accessType, title, properties);
  return createPolygonFeature(parsePositions(ringText), description);
}

/** Divides the strip between two offsets of `line` into parcels that share their end boundaries. */
function createStripParcels(accessType, title, line, [rightOffsetM, leftOffsetM]) {
  const ring = createStrip(line, rightOffsetM, leftOffsetM);
  const [rightSide, leftSide] = [ring.slice(0, line.length), ring.slice(line.length).reverse()];
  const parcels = [];
  for (let start = 0; start < line.length - 1; start += STRIP_PARCEL_VERTEX_COUNT) {
    const sliceSide = (side) => side.slice(start, start + STRIP_PARCEL_VERTEX_COUNT + 1);
    const parcelRing = [...sliceSide(rightSide), ...sliceSide(leftSide).reverse()];
    parcels.push(createPolygonFeature(parcelRing, describeParcel(accessType, title)));
  }
  return parcels;
}

function createConservationLand() {
  const privateEnclave = parsePositions('-6.6,1.5 -6.6,2.2 -5.7,2.3 -5.6,1.6');
  return [
    createPolygonFeature(
      FOREST_PARK_RING,
      describeParcel('conservationLand', LANDMARKS.conservationLand.title, {
        description: 'Beech and podocarp forest rising to open tussock tops.',
        webUrl: 'https://example.org/pukohu-forest-park',
      }),
    ),
    createFeature(
      'Polygon',
      [ECOLOGICAL_AREA_RING, privateEnclave].map(closeRing),
      describeParcel('conservationLand', LANDMARKS.ecologicalArea.title, {
        agencyType: 'Ecological area',
      }),
    ),
    createFeature(
      'MultiPolygon',
      [[closeRing(STEWARDSHIP_RING)], [closeRing(TRIG_HILL_RING)]],
      describeParcel('conservationLand', 'Anvil Conservation Area', {
        agencyType: 'Stewardship area',
      }),
    ),
  ];
}

function createBlocks() {
  return [
    createPolygonFeature(
      SCENIC_RESERVE_RING,
      describeParcel('reserve', LANDMARKS.reserve.title, { agencyType: 'Scenic reserve' }),
    ),
    createParcel(
      'reserve',
      'Tītoki Flat Domain',
      '0.36,-1.68 0.84,-1.54 0.77,-1.3 0.62,-1.34 0.54,-1.08 0.2,-1.18',
    ),
    createParcel('reserve', 'Lakeside Reserve', '-1.1,-1.85 -0.6,-1.9 -0.5,-1.4 -0.86,-1.35'),
    createParcel('reserve', 'Kōura Beach Domain', '4.6,-2.85 5.3,-2.8 5.05,-2.45 4.6,-2.35'),
    createParcel('other', LANDMARKS.other.title, '1.7,-3.1 2.8,-2.85 3.2,-3.9 2.5,-4.3 1.9,-3.8', {
      description: 'Plantation forest. Closed during logging and when the fire danger is high.',
      manager: 'Mill Forest Trust',
    }),
  ];
}

function createWatersideStrips() {
  const { waititoki, karearea, inlet, outlet, manuka } = WATERCOURSES;
  const upperRiver = sliceLine(waititoki.line, '-0.4,1.3 0.1,-0.9');
  const lowerRiver = sliceLine(waititoki.line, '0.1,-0.9 6.3,-3.2');
  const farmStream = sliceLine(karearea.line, '1.35,1.95 0.2,0.2');
  return [
    ['marginalStrip', 'Waitītoki River Marginal Strip', upperRiver, [15, 55]],
    ['marginalStrip', 'Waitītoki River Marginal Strip', upperRiver, [-55, -15]],
    ['marginalStrip', LANDMARKS.marginalStrip.title, farmStream, [-30, 30]],
    [
      'marginalStrip',
      'Ruru Stream Marginal Strip',
      sliceLine(inlet.line, '-4.5,0 -2,-1'),
      [-30, 30],
    ],
    ['marginalStrip', undefined, sliceLine(manuka.line, '-4,-5.2 0.6,-4.1'), [-30, 30]],
    ['esplanade', LANDMARKS.esplanade.title, outlet.line, [-30, 30]],
    ['esplanade', 'Lake Kōkōwai Esplanade Reserve', LAKE_SHORE, [-70, 0]],
    ['esplanade', 'Waitītoki River Esplanade Reserve', lowerRiver, [15, 65]],
    ['esplanade', 'Kōura Bay Esplanade Reserve', sliceLine(COAST, '4,-9 10,0'), [0, 60]],
  ];
}

function createRoadStrips() {
  const unformedRoads = [
    [LANDMARKS.unformedRoad.title, '2.7,0.4 2.35,0.55 2,0.9 2.25,1.4 2.2,1.9'],
    [undefined, '-1.5,-2.8 -2.5,-2.4 -2.9,-1.6 -2.6,-0.9 -2.8,-0.2 -2.6,0.45'],
    [undefined, '-1.2,-3.5 -1,-4.4 -1.6,-5.3 -1.8,-5.95'],
    ['Boundary Road', '4.4,2.4 5.6,1.6 7,1.9 8.2,0.8 9.4,1'],
    [undefined, '-4.4,-0.9 -4.9,-0.6'],
  ];
  const woolshedEasement = createCurve('3.4,1.4 3.1,2 3.3,2.6');
  return [
    ...Object.values(ROADS).map(({ name, line }) => ['legalRoad', name, line, [-22, 22]]),
    ...STREETS.map(({ name, line }) => ['legalRoad', name, line, [-10, 10]]),
    ...unformedRoads.map(([name, text]) => ['unformedRoad', name, createCurve(text), [-20, 20]]),
    ['easement', 'Tōtara Knob Easement', EASEMENT_LINE, [-30, 30]],
    ['easement', LANDMARKS.easement.title, woolshedEasement, [-25, 25]],
  ];
}

/** Returns the parcels of the `publicAccess` layer. */
export function createAccessFeatures() {
  const strips = [...createWatersideStrips(), ...createRoadStrips()];
  const parcels = [
    ...createConservationLand(),
    ...createBlocks(),
    ...strips.flatMap((strip) => createStripParcels(...strip)),
  ];
  return parcels.map((parcel, index) => {
    const legalDescription = `Section ${index + 1} Block IV Pūkohu Survey District`;
    return { ...parcel, properties: { ...parcel.properties, legalDescription } };
  });
}
