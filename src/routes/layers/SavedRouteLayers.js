import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '../../app/useApp';
import MapSource from '../../map/components/MapSource';
import { useMapState } from '../../map/hooks/useMapState';
import { usePressTarget } from '../../map/hooks/usePressTarget';
import { PRESS_RANK } from '../../map/services/findPressCandidates';
import { MAP_COLORS } from '../../ui/theme';
import { useDrawingState } from '../hooks/useDrawingState';
import { describeRoute } from '../services/describeRoute';
import { createUncheckedLineLayers } from './routeLayerStyles';

const PRESSABLE_LAYER_IDS = ['saved-routes-line'];

/** Returns the ids not to draw: hidden routes whose sheet is closed, and the route being edited. */
function useExcludedRouteIds() {
  const selectedId = useMapState((state) => state.sheet?.params.routeId);
  const isMeasuring = useMapState((state) => state.tool === 'measure');
  const editedId = useDrawingState((state) => state.routeId);
  const isExcluded = ({ id, visible }) =>
    (!visible && id !== selectedId) || (isMeasuring && id === editedId);
  return useStore(
    useApp().routes.store,
    useShallow(({ routes }) => routes.filter(isExcluded).map(({ id }) => id)),
  );
}

export default function SavedRouteLayers() {
  const { routes, map } = useApp();
  const uri = useStore(routes.mapFileStore, (state) => state.uri);
  const excludedIds = useExcludedRouteIds();
  const layers = useMemo(() => {
    // The empty id matches no route; it keeps the list non-empty, as a native filter expects.
    const filter = ['!', ['in', ['get', 'routeId'], ['literal', ['', ...excludedIds]]]];
    return createUncheckedLineLayers('saved-routes', filter);
  }, [excludedIds]);

  const getCandidates = useCallback(
    (features) =>
      features
        .map(({ properties }) => routes.getRoute(properties.routeId))
        .filter(Boolean)
        .map((route) => ({
          key: `route:${route.id}`,
          rank: PRESS_RANK.line,
          title: route.name,
          subtitle: `Your route · ${describeRoute(route)}`,
          icon: 'mci:vector-polyline',
          color: MAP_COLORS.accent,
          open: () => map.openSheet('route', { routeId: route.id }),
        })),
    [routes, map],
  );
  usePressTarget({ layerIds: PRESSABLE_LAYER_IDS, getCandidates });

  return <MapSource id="saved-routes" data={uri} layers={layers} />;
}
