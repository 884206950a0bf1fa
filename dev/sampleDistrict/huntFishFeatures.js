import {
  ECOLOGICAL_AREA_RING,
  FOREST_PARK_RING,
  SCENIC_RESERVE_RING,
  STEWARDSHIP_RING,
  TRIG_HILL_RING,
} from './accessFeatures';
import { LANDMARKS, createLandmark } from './landmarks';
import { describePhotos } from './photos';
import { createPointFeature, createPolygonFeature, parsePositions } from './shapes';

const PROPERTIES_BY_CATEGORY = {
  hunting: {
    description: 'Park clear of the gate and follow the marker poles to the bush edge.',
    permits: 'Hunting permit',
    season: 'All year',
    dogs: 'With a permit only',
    access: 'On foot from the road end',
    ...describePhotos('track-day'),
  },
  fishing: {
    description: 'Cross the stile and keep to the bank. Leave gates as you find them.',
    permits: 'Sports fishing licence',
    season: '1 October to 30 April',
    dogs: 'No dogs',
    access: 'A short walk from roadside parking',
    ...describePhotos('river-day', 'river-dusk'),
  },
  both: {
    description: 'Park by the gate and follow the marked track down to the river.',
    permits: 'Hunting permit or sports fishing licence',
    season: 'Fishing from 1 October to 30 April; hunting all year',
    dogs: 'With a permit only',
    access: 'Gravel road, suitable for any car',
    ...describePhotos('river-dusk', 'track-day'),
  },
};

const ACCESS_POINTS = [
  [LANDMARKS.huntFishPoint, 'both', 'Red deer', 'Pig', 'Brown trout'],
  [createLandmark(-4.4, -0.9, 'Ruru Road end'), 'both', 'Fallow deer', 'Rainbow trout'],
  [LANDMARKS.huntingPoint, 'hunting', 'Red deer', 'Goat'],
  [createLandmark(3.3, 2.6, 'Woolshed gate'), 'hunting', 'Red deer', 'Sika deer'],
  [createLandmark(4.4, 2.4, 'Station Road end'), 'hunting', 'Pig', 'Goat'],
  [createLandmark(-1.8, -5.95, 'Trig Hill stile'), 'hunting', 'Fallow deer', 'Pheasant'],
  [createLandmark(-4.9, -0.6, 'Ruru Spur'), 'hunting', 'Red deer', 'Pig'],
  [createLandmark(5.4, -3, 'Estuary maimai'), 'hunting', 'Mallard', 'Paradise shelduck'],
  [LANDMARKS.fishingPoint, 'fishing', 'Brown trout', 'Rainbow trout'],
  [createLandmark(0.5, -2.1, 'Highway bridge'), 'fishing', 'Brown trout'],
  [createLandmark(-1.8, -1.7, 'Kōkōwai Point'), 'fishing', 'Rainbow trout', 'Perch'],
  [createLandmark(-1.6, 3.8, 'North Branch forks'), 'fishing', 'Rainbow trout'],
  [createLandmark(3, -2.4, 'Boundary Pool'), 'fishing', 'Brown trout'],
  [createLandmark(3.2, -2.45, 'Poplar Run'), 'fishing', 'Brown trout'],
  [createLandmark(3.4, -2.55, 'Pump Shed Reach'), 'fishing', 'Brown trout', 'Perch'],
  [createLandmark(4.4, -3.2, 'Tidal Bend'), 'fishing', 'Brown trout', 'Salmon'],
  [createLandmark(-1.4, -4.9, 'Mānuka ford'), 'fishing', 'Brown trout'],
  [createLandmark(-4, -5.2, 'Mānuka Crossing bridge'), 'fishing', 'Rainbow trout'],
];

function createHuntingArea(title, ring, properties) {
  return createPolygonFeature(ring, {
    title,
    category: 'huntingArea',
    huntingStatus: 'permitted',
    blockType: 'ordinary',
    permitArea: 'Pūkohu',
    manager: 'Department of Conservation',
    webUrl: 'https://example.org/hunting-areas',
    ...properties,
  });
}

function createHuntingAreas() {
  const northRing = ECOLOGICAL_AREA_RING.filter(([, y]) => y >= 4.4);
  const southRing = parsePositions('-3,0.45 -3,4.4 -4.9,4.4 -4.9,-0.3 -3.8,-0.2');
  return [
    createHuntingArea(LANDMARKS.permittedHuntingArea.title, FOREST_PARK_RING, {
      species: ['Red deer', 'Pig', 'Goat'],
      dogs: 'With a permit only',
    }),
    createHuntingArea('Hūpē Roar Block', northRing, { blockType: 'roar', species: ['Red deer'] }),
    createHuntingArea('Whio Block', southRing, {
      huntingStatus: 'restricted',
      species: ['Red deer', 'Pig'],
      dogs: 'No dogs',
    }),
    createHuntingArea(LANDMARKS.restrictedHuntingArea.title, STEWARDSHIP_RING, {
      huntingStatus: 'restricted',
      blockType: 'ballotedRoar',
      species: ['Red deer', 'Sika deer'],
    }),
    createHuntingArea('Trig Hill Recreational Hunting Area', TRIG_HILL_RING, {
      blockType: 'rha',
      species: ['Fallow deer'],
    }),
    createHuntingArea(LANDMARKS.prohibitedHuntingArea.title, SCENIC_RESERVE_RING, {
      huntingStatus: 'prohibited',
    }),
  ];
}

/** Returns the access points and hunting areas of the `huntFish` layer. */
export function createHuntFishFeatures() {
  const points = ACCESS_POINTS.map(([landmark, category, ...species]) =>
    createPointFeature(landmark, {
      category,
      species,
      webUrl: 'https://example.org/hunting-and-fishing',
      ...PROPERTIES_BY_CATEGORY[category],
    }),
  );
  return [...points, ...createHuntingAreas()];
}
