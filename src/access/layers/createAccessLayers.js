import { interpolateZoom } from '../../map/interpolateZoom';
import { MAP_FONTS } from '../../map/mapFonts';
import { MAP_COLORS } from '../../ui/theme';
import { ACCESS_TYPES } from '../accessTypes';

/** The layers whose features answer a tap. */
export const PRESSABLE_LAYER_IDS = ['access-fill', 'access-outline', 'access-outline-dashed'];

const ACCESS_TYPE = ['get', 'accessType'];
const STRIP_TYPE_IDS = ['marginalStrip', 'esplanade', 'easement', 'legalRoad', 'unformedRoad'];
// Outlines are opaque from this fill opacity upwards, and fade out with the fill below it.
const OPAQUE_OUTLINE_FILL_OPACITY = 0.25;
const LABEL_MIN_ZOOM = 13.5;

const isStrip = ({ id }) => STRIP_TYPE_IDS.includes(id);

function matchAccessType(getValue) {
  const cases = ACCESS_TYPES.flatMap((accessType) => [accessType.id, getValue(accessType)]);
  return ['match', ACCESS_TYPE, ...cases, getValue(ACCESS_TYPES[ACCESS_TYPES.length - 1])];
}

function createFilter(hiddenTypeIds, isIncluded = () => true) {
  const includedIds = ACCESS_TYPES.filter(isIncluded).map(({ id }) => id);
  const exclusions = hiddenTypeIds.map((id) => ['!=', ACCESS_TYPE, id]);
  return ['all', ['match', ACCESS_TYPE, includedIds, true, false], ...exclusions];
}

// A 20 m strip is only 1.4 points wide at zoom 12, so there its outline is what shows it.
function createOutlineWidth(extraWidth = 0) {
  const stripWidth = matchAccessType(
    (accessType) => (isStrip(accessType) ? 1.5 : 1.2) + extraWidth,
  );
  return interpolateZoom([7, 0.4 + extraWidth / 2], [12, stripWidth], [16, 2 + extraWidth]);
}

function createLineLayer(id, filter, paint) {
  return {
    id,
    slot: 'accessOutline',
    type: 'line',
    filter,
    layout: { 'line-join': 'round' },
    paint,
  };
}

/** Names each type on the map, so that it can be told without its colour. */
function createLabelLayer(id, filter, opacity, layout) {
  return {
    id,
    slot: 'accessOutline',
    type: 'symbol',
    minzoom: LABEL_MIN_ZOOM,
    filter,
    layout: {
      'text-field': matchAccessType(({ label }) => label),
      'text-font': MAP_FONTS.bold,
      'text-size': 11,
      ...layout,
    },
    paint: {
      'text-color': matchAccessType(({ outline }) => outline),
      'text-halo-color': MAP_COLORS.halo,
      'text-halo-width': 1.5,
      'text-opacity': opacity,
    },
  };
}

/**
 * Returns the map layers of access land. `opacity` is that of the fill. `hasUnderlay` adds white under
 * the fill and outlines, so that they stand out from a basemap that is dark or itself green.
 */
export function createAccessLayers({ opacity, hiddenTypeIds, visibility, hasUnderlay }) {
  const lineOpacity = Math.min(1, opacity / OPAQUE_OUTLINE_FILL_OPACITY);
  const filterTypes = (isIncluded) => createFilter(hiddenTypeIds, isIncluded);
  const outlinePaint = {
    'line-color': matchAccessType(({ outline }) => outline),
    'line-width': createOutlineWidth(),
    // Outlines would merge into noise in the national view, so they appear on zooming in.
    'line-opacity': interpolateZoom([5.5, 0], [8, lineOpacity]),
  };
  const layers = [
    {
      id: 'access-underlay',
      slot: 'accessFill',
      type: 'fill',
      filter: filterTypes(),
      paint: { 'fill-color': MAP_COLORS.halo, 'fill-opacity': hasUnderlay ? 0.7 * opacity : 0 },
    },
    {
      id: 'access-fill',
      slot: 'accessFill',
      type: 'fill',
      filter: filterTypes(),
      layout: { 'fill-sort-key': matchAccessType((accessType) => (isStrip(accessType) ? 1 : 0)) },
      paint: { 'fill-color': matchAccessType(({ fill }) => fill), 'fill-opacity': opacity },
    },
    createLineLayer('access-casing', filterTypes(), {
      'line-color': MAP_COLORS.halo,
      'line-width': createOutlineWidth(2),
      'line-opacity': interpolateZoom([9, 0], [11, hasUnderlay ? 0.85 * lineOpacity : 0]),
    }),
    createLineLayer(
      'access-outline',
      filterTypes(({ isDashed }) => !isDashed),
      outlinePaint,
    ),
    createLineLayer(
      'access-outline-dashed',
      filterTypes(({ isDashed }) => isDashed),
      {
        ...outlinePaint,
        'line-dasharray': [3, 1.5],
      },
    ),
    createLabelLayer(
      'access-area-label',
      filterTypes((type) => !isStrip(type)),
      lineOpacity,
      {
        'text-padding': 48,
      },
    ),
    createLabelLayer('access-strip-label', filterTypes(isStrip), lineOpacity, {
      'symbol-placement': 'line',
      'symbol-spacing': 400,
      'text-padding': 24,
    }),
  ];
  return layers.map((layer) => ({ ...layer, layout: { ...layer.layout, visibility } }));
}
