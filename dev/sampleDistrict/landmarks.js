import { convertToBbox, convertToCoordinates } from './projection';

export const INITIAL_CAMERA = { center: convertToCoordinates([0, 0.3]), zoom: 12 };

/** The access layer's `coverage`: outside it the app has no access data. */
export const DISTRICT_BBOX = convertToBbox(-13.5, -11.5, 13.5, 11.5);

/** A small download area that holds `hut`, `track`, `conservationLand` and `noAccess`. */
export const VALLEY_BBOX = convertToBbox(-2.4, -0.6, 2.2, 3.8);

export function createLandmark(x, y, title) {
  return { position: [x, y], coordinates: convertToCoordinates([x, y]), title };
}

/**
 * Stable locations for tests and the preview. `title` is the title of the feature at
 * `coordinates`; `position` is the same location in district kilometres.
 */
export const LANDMARKS = {
  // Access land, one for each access type.
  conservationLand: createLandmark(-2, 3, 'Pūkohu Forest Park'),
  marginalStrip: createLandmark(1.2, 1.3, 'Kārearea Stream Marginal Strip'),
  reserve: createLandmark(-0.45, -0.3, 'Kahikatea Bush Scenic Reserve'),
  esplanade: createLandmark(-0.5, -2.4, 'Outlet Creek Esplanade Reserve'),
  easement: createLandmark(3.1, 2, 'Woolshed Easement'),
  legalRoad: createLandmark(2.2, -0.6, 'Station Road'),
  unformedRoad: createLandmark(2, 0.9, 'Old Coach Road'),
  other: createLandmark(2.3, -3.4, 'Mill Forest Public Access Area'),
  // Unlike `conservationLand`, this is in no hunting area.
  ecologicalArea: createLandmark(-7.6, 2.6, 'Whio Ecological Area'),
  // 10 m inside the straight southern boundary of the forest park.
  nearEdge: createLandmark(-1.1, 0.91, 'Pūkohu Forest Park'),
  // Farmland over 300 m from any access land.
  noAccess: createLandmark(1.45, 0, null),
  // The centre of a hole in the ecological area.
  enclave: createLandmark(-6.15, 1.9, null),
  outsideCoverage: createLandmark(-20, 0, null),

  hut: createLandmark(-0.9, 2.6, 'Whio Forks Hut'),
  closedHut: createLandmark(1.9, 3.9, 'Kārearea Hut'),
  campsite: createLandmark(-0.75, -1.6, 'Lake Kōkōwai Campsite'),
  // Has a 100-character title, a 2,000-character description and a photo URL that returns 404.
  longTextHut: createLandmark(
    -5.4,
    3.4,
    'Pūkohu Tramping and Mountaineering Club Golden Jubilee Memorial Hut and West Whio Stream Day Shelter',
  ),

  // Each is within 1 m of its track.
  track: createLandmark(0.25, 2.6, 'Pūkohu Summit Track'),
  multiPartTrack: createLandmark(-4.3, 2.9, 'Whio Stream Route'),
  nationalTrail: createLandmark(-2.5, -2.4, 'Long Pathway: Pūkohu Crossing'),
  cycleTrail: createLandmark(2.4, -2.15, 'River to Sea Cycle Trail'),
  councilTrack: createLandmark(-2.3, -0.75, 'Lake Kōkōwai Loop'),

  huntingPoint: createLandmark(2.2, 1.9, 'Old Coach Road stile'),
  fishingPoint: createLandmark(0.1, -0.9, 'Willow Pool'),
  huntFishPoint: createLandmark(-0.1, 1.25, 'Waitītoki road end'),
  permittedHuntingArea: createLandmark(-2, 3, 'Waitītoki Block'),
  restrictedHuntingArea: createLandmark(3.6, 4.4, 'Anvil Ballot Block'),
  prohibitedHuntingArea: createLandmark(-0.45, -0.3, 'Kahikatea Bush No-hunting Area'),

  riverAccess: createLandmark(1.6, -2.7, 'Mānuka confluence'),
  recreationSpot: createLandmark(-2.3, 0.75, 'Tōtara Knob Lookout'),
  town: createLandmark(1.45, -1.95, 'Tītoki Flat'),
};
