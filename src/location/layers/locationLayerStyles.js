import CheapRuler from 'cheap-ruler';

import { MAP_COLORS } from '../../ui/theme';

const CIRCLE_VERTEX_COUNT = 48;
const IS_POINT = ['==', ['geometry-type'], 'Point'];
const IS_POLYGON = ['==', ['geometry-type'], 'Polygon'];
const COLOR = ['case', ['get', 'isStale'], MAP_COLORS.inactive, MAP_COLORS.accent];

export const LOCATION_LAYERS = [
  {
    id: 'location-accuracy',
    slot: 'location',
    type: 'fill',
    filter: IS_POLYGON,
    paint: { 'fill-color': COLOR, 'fill-opacity': 0.16 },
  },
  {
    id: 'location-accuracy-outline',
    slot: 'location',
    type: 'line',
    filter: IS_POLYGON,
    paint: { 'line-color': COLOR, 'line-opacity': 0.5, 'line-width': 1 },
  },
  {
    id: 'location-heading',
    slot: 'location',
    type: 'symbol',
    filter: ['has', 'headingDeg'],
    layout: {
      'icon-image': 'headingCone',
      'icon-rotate': ['get', 'headingDeg'],
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
  {
    id: 'location-shadow',
    slot: 'location',
    type: 'circle',
    filter: IS_POINT,
    paint: {
      'circle-radius': 15,
      'circle-color': MAP_COLORS.ink,
      'circle-opacity': 0.35,
      'circle-blur': 0.7,
    },
  },
  {
    id: 'location-dot',
    slot: 'location',
    type: 'circle',
    filter: IS_POINT,
    paint: {
      'circle-radius': 8,
      'circle-color': COLOR,
      'circle-stroke-width': 3,
      'circle-stroke-color': MAP_COLORS.halo,
    },
  },
];

function createFeature(type, coordinates, properties) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

function createCircleRing(center, radiusM) {
  const ruler = new CheapRuler(center[1], 'meters');
  return Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) =>
    ruler.destination(center, radiusM, (360 * (index % CIRCLE_VERTEX_COUNT)) / CIRCLE_VERTEX_COUNT),
  );
}

/** Returns the dot and the accuracy circle for a location state. A stale fix has no heading. */
export function createLocationCollection({ status, fix, headingDeg }) {
  if (!fix) return { type: 'FeatureCollection', features: [] };
  const isStale = status === 'stale';
  const hasHeading = !isStale && headingDeg !== null;
  const features = [
    createFeature('Point', fix.coordinates, hasHeading ? { isStale, headingDeg } : { isStale }),
  ];
  if (fix.accuracyM > 0) {
    const ring = createCircleRing(fix.coordinates, fix.accuracyM);
    features.push(createFeature('Polygon', [ring], { isStale }));
  }
  return { type: 'FeatureCollection', features };
}
