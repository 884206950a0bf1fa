import { interpolateZoom } from '../../map/interpolateZoom';
import { MAP_COLORS } from '../../ui/theme';
import { STRETCH_STYLES } from '../stretchStyles';

const LINE_FILTER = ['==', ['geometry-type'], 'LineString'];
const POINT_FILTER = ['==', ['geometry-type'], 'Point'];

const scaleByZoom = (low, high) => interpolateZoom([6, low], [12, high]);

function createLineLayer(id, filter, { color, dashArray, isCasing }) {
  return {
    id,
    type: 'line',
    slot: 'routes',
    filter,
    layout: { 'line-join': 'round', 'line-cap': dashArray ? 'butt' : 'round' },
    paint: {
      'line-color': color,
      'line-width': isCasing ? scaleByZoom(5, 8) : scaleByZoom(2.5, 4),
      ...(dashArray && { 'line-dasharray': dashArray }),
    },
  };
}

function createCasingLayer(id, filter) {
  return createLineLayer(`${id}-casing`, filter, { color: MAP_COLORS.halo, isCasing: true });
}

/** Returns the layers of a line whose access is not checked, in a colour that no status uses. */
export function createUncheckedLineLayers(id, filter = LINE_FILTER) {
  return [
    createCasingLayer(id, filter),
    createLineLayer(`${id}-line`, filter, { color: MAP_COLORS.route }),
  ];
}

/** Returns the layers of the drawing: its line, and handles of `radius` on its vertices. */
export function createDrawingLayers(id, radius) {
  const handleLayer = {
    id: `${id}-vertices`,
    type: 'circle',
    slot: 'pin',
    filter: POINT_FILTER,
    paint: {
      'circle-radius': radius,
      'circle-color': MAP_COLORS.halo,
      'circle-stroke-color': MAP_COLORS.accent,
      'circle-stroke-width': radius / 2,
    },
  };
  return [...createUncheckedLineLayers(id), handleLayer];
}

/** The opaque casing hides the unchecked line underneath. The worst status draws on top. */
export const STRETCH_LAYERS = [
  createCasingLayer('route-access', LINE_FILTER),
  ...STRETCH_STYLES.map((style) =>
    createLineLayer(`route-access-${style.status}`, ['==', ['get', 'status'], style.status], style),
  ).reverse(),
];
