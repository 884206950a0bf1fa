import { MAP_FONTS } from '../map/mapFonts';
import { MAP_COLORS } from '../ui/theme';
import { createMarkerExpression } from './getMarkerId';
import { BADGE_ICON_SIZE } from './markerStyles';

const NAME_MIN_ZOOM = 12;

/**
 * Returns the symbol layer that draws the points of `layerId` as badges, named when zoomed in.
 * Below `overlapMinZoom` a badge that would cover another is left out.
 */
export function createMarkerLayer(layerId, { visibility, overlapMinZoom = 0, ...layerProps }) {
  return {
    id: `${layerId}-markers`,
    type: 'symbol',
    slot: 'markers',
    ...layerProps,
    layout: {
      visibility,
      'icon-image': createMarkerExpression(layerId),
      'icon-size': ['interpolate', ['linear'], ['zoom'], 8, 0.55, 12, BADGE_ICON_SIZE],
      'icon-padding': 0,
      'icon-allow-overlap': ['step', ['zoom'], false, overlapMinZoom, true],
      'text-field': ['step', ['zoom'], '', NAME_MIN_ZOOM, ['to-string', ['get', 'title']]],
      'text-font': MAP_FONTS.bold,
      'text-size': 12,
      'text-max-width': 10,
      'text-anchor': 'top',
      'text-offset': [0, 1.6],
      'text-optional': true,
    },
    paint: {
      'text-color': MAP_COLORS.ink,
      'text-halo-color': MAP_COLORS.halo,
      'text-halo-width': 1.5,
    },
  };
}
