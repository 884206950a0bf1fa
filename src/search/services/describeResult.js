import { getAccessType } from '../../access/accessTypes';
import { containsPoint } from '../../geo/bbox';
import { formatDecimalDegrees } from '../../geo/formatCoordinates';
import { TERRITORY_BBOXES } from '../../geo/territory';
import { getLayerDefinition } from '../../layers/layerDefinitions';
import { HUNTING_COLOR, MARKER_STYLES } from '../../markers/markerStyles';
import { TRACK_STYLES } from '../../recreation/trackStyles';

// The first pattern that matches a gazetteer kind gives its icon.
const PLACE_ICONS = [
  [/city|town|village|locality|suburb/i, 'mci:home-group'],
  [/peak|hill|range|ridge|saddle|spur|volcano|glacier/i, 'mci:image-filter-hdr'],
  [/stream|river|lake|bay|beach|waterfall|estuary|channel/i, 'mci:waves'],
  [/reserve|forest|bush|park/i, 'mci:pine-tree'],
];

function describeCategory(layerId, category) {
  const { name, icon, color } = getLayerDefinition(layerId) ?? { icon: 'location' };
  const accessType = layerId === 'publicAccess' && getAccessType(category);
  if (accessType) return { kind: accessType.label, icon, color: accessType.outline };
  const trackStyle = layerId === 'tracks' && TRACK_STYLES[category];
  if (trackStyle) return { kind: trackStyle.label, icon, color };
  if (category === 'huntingArea')
    return { kind: 'Hunting area', icon: 'mci:texture', color: HUNTING_COLOR };
  const style = MARKER_STYLES[category];
  return style ? { kind: style.label, markerId: category } : { kind: name, icon, color };
}

function describeFeatureResult({ layerId, category, isClosed }) {
  const description = describeCategory(layerId, category);
  if (!isClosed) return description;
  const closedMarkerId = `${category}-closed`;
  return MARKER_STYLES[closedMarkerId]
    ? describeCategory(layerId, closedMarkerId)
    : { ...description, kind: `Closed · ${description.kind}` };
}

function describePlaceName({ category }) {
  const [, icon = 'location'] = PLACE_ICONS.find(([pattern]) => pattern.test(category)) ?? [];
  return { kind: category, icon };
}

function describeCoordinates({ coordinates }) {
  const isInNewZealand = TERRITORY_BBOXES.some((bbox) => containsPoint(bbox, coordinates));
  return {
    title: formatDecimalDegrees(coordinates),
    kind: isInNewZealand ? 'Drop a pin here' : 'Outside New Zealand. Is a minus sign or S missing?',
    icon: isInNewZealand ? 'location' : 'warning-outline',
    tone: isInNewZealand ? 'accent' : 'warning',
  };
}

const DESCRIBE_BY_TYPE = {
  feature: describeFeatureResult,
  placeName: describePlaceName,
  coordinates: describeCoordinates,
  route: () => ({ kind: 'Your route', icon: 'mci:vector-polyline' }),
  waypoint: ({ category }) => ({ kind: 'Saved place', markerId: `waypoint-${category}` }),
};

/** Returns a row's `{ title, subtitle }` with a `markerId`, or an `icon` and its `color` or `tone`. */
export function describeResult(result) {
  const { kind, title = result.title, ...symbol } = DESCRIBE_BY_TYPE[result.type](result);
  return { title, subtitle: [kind, result.locality].filter(Boolean).join(' · '), ...symbol };
}
