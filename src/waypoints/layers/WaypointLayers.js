import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import MapSource from '../../map/components/MapSource';
import { useMapState } from '../../map/hooks/useMapState';
import { usePressTarget } from '../../map/hooks/usePressTarget';
import { PRESS_RANK } from '../../map/services/findPressCandidates';
import { pickMarkerImages } from '../../markers/markerImages';
import { BADGE_ICON_SIZE, MARKER_STYLES } from '../../markers/markerStyles';
import { getWaypointMarkerId, WAYPOINT_ICONS } from '../waypointIcons';

const LAYER_ID = 'waypoint-markers';
const LAYER_IDS = [LAYER_ID];
const IMAGES = pickMarkerImages(WAYPOINT_ICONS.map(({ id }) => getWaypointMarkerId(id)));

function createLayers(selectedId) {
  const layout = {
    'icon-image': ['get', 'markerId'],
    'icon-size': ['case', ['==', ['get', 'waypointId'], selectedId], 1, BADGE_ICON_SIZE],
    'icon-allow-overlap': true,
  };
  return [{ id: LAYER_ID, type: 'symbol', slot: 'markers', layout }];
}

function createWaypointCollection(waypoints) {
  const features = waypoints.map(({ id, icon, coordinates }) => ({
    type: 'Feature',
    properties: { waypointId: id, markerId: getWaypointMarkerId(icon) },
    geometry: { type: 'Point', coordinates },
  }));
  return { type: 'FeatureCollection', features };
}

export default function WaypointLayers() {
  const { waypoints, map } = useApp();
  const savedWaypoints = useStore(waypoints.store, (state) => state.waypoints);
  const selectedId = useMapState((state) => state.sheet?.params.waypointId ?? '');
  const data = useMemo(() => createWaypointCollection(savedWaypoints), [savedWaypoints]);
  const layers = useMemo(() => createLayers(selectedId), [selectedId]);

  const getCandidates = useCallback(
    (features) =>
      features
        .map(({ properties }) => waypoints.getWaypoint(properties.waypointId))
        .filter(Boolean)
        .map(({ id, name, icon }) => ({
          key: `waypoint:${id}`,
          rank: PRESS_RANK.point,
          title: name,
          subtitle: 'Saved place',
          icon: 'bookmark',
          color: MARKER_STYLES[getWaypointMarkerId(icon)].color,
          open: () => map.openSheet('waypoint', { waypointId: id }),
        })),
    [waypoints, map],
  );
  usePressTarget({ layerIds: LAYER_IDS, getCandidates });

  return <MapSource id="waypoints" data={data} images={IMAGES} layers={layers} />;
}
