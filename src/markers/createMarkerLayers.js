import { interpolateZoom } from '../map/interpolateZoom';
import { MAP_FONTS } from '../map/mapFonts';
import { MAP_COLORS } from '../ui/theme';
import { createMarkerExpression } from './getMarkerId';
import { BADGE_ICON_SIZE } from './markerStyles';

const NAME_MIN_ZOOM = 12;
const MAX_NAME_LENGTH = 48;
const TITLE = ['to-string', ['get', 'title']];

/**
 * Returns the layers that draw the points of `layerId` as badges, named when zoomed in. Below
 * `overlapMinZoom` a badge that would cover another is left out. Names have a slot of their own
 * under every badge, so that they give way to the badges of all layers.
 */
export function createMarkerLayers(layerId, { visibility, minZoom = 0, overlapMinZoom = 0 }) {
  const isSinglePoint = ['!', ['has', 'point_count']];
  const nameLayer = {
    id: `${layerId}-names`,
    type: 'symbol',
    slot: 'markerNames',
    minzoom: NAME_MIN_ZOOM,
    filter: ['all', isSinglePoint, ['<=', ['length', TITLE], MAX_NAME_LENGTH]],
    layout: {
      visibility,
      'text-field': TITLE,
      'text-font': MAP_FONTS.bold,
      'text-size': 12,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 2.2,
    },
    paint: {
      'text-color': MAP_COLORS.ink,
      'text-halo-color': MAP_COLORS.halo,
      'text-halo-width': 1.5,
    },
  };
  const badgeLayer = {
    id: `${layerId}-markers`,
    type: 'symbol',
    slot: 'markers',
    minzoom: minZoom,
    filter: isSinglePoint,
    layout: {
      visibility,
      'icon-image': createMarkerExpression(layerId),
      'icon-size': interpolateZoom([8, 0.55], [12, BADGE_ICON_SIZE]),
      // Android reads this property as an array and crashes on a number.
      'icon-padding': [0],
      'icon-allow-overlap': ['step', ['zoom'], false, overlapMinZoom, true],
    },
  };
  return [nameLayer, badgeLayer];
}
