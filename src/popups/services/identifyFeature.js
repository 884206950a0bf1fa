import { getAccessType } from '../../access/accessTypes';
import { getHuntingStatus, isHuntingArea } from '../../huntFish/services/huntingRules';
import { getLayerDefinition } from '../../layers/layerDefinitions';
import { getMarkerId } from '../../markers/getMarkerId';
import { MARKER_STYLES } from '../../markers/markerStyles';
import { getTrackNetworkLabel } from '../../recreation/trackStyles';

function identifyKind(layerId, properties) {
  const { icon, color } = getLayerDefinition(layerId);
  if (layerId === 'publicAccess') {
    const accessType = getAccessType(properties.accessType);
    return { kind: accessType?.label ?? 'Mapped area', icon, color: accessType?.outline ?? color };
  }
  if (layerId === 'tracks') {
    return { kind: getTrackNetworkLabel(properties) ?? 'Track', icon, color };
  }
  if (isHuntingArea(layerId, properties)) {
    const status = getHuntingStatus(properties);
    return { kind: status.legendLabel, icon: 'mci:target', color: status.color };
  }
  const marker = MARKER_STYLES[getMarkerId(layerId, properties)];
  return { kind: marker.label, icon: `mci:${marker.glyph}`, color: marker.color };
}

/** Returns `{ title, kind, icon, color }`. A feature without a name is titled by its kind. */
export function identifyFeature(layerId, properties) {
  const identity = identifyKind(layerId, properties);
  return { ...identity, title: properties.title || identity.kind };
}
