import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { diagnoseCoordinates, parseCoordinates } from '../../geo/parseCoordinates';
import { findResults } from '../services/findResults';

function getOrigin({ location, map }) {
  const { status, fix } = location.store.getState();
  return status === 'current'
    ? { coordinates: fix.coordinates, isUserPosition: true }
    : { coordinates: map.store.getState().viewport.center, isUserPosition: false };
}

/**
 * Returns `{ text, results, coordinateProblem, origin }` for the latest text that React has had
 * time to search. The origin is read once, so that rows do not reorder under a finger.
 */
export function useSearchResults(typedText, filter) {
  const app = useApp();
  const index = useStore(app.search.store, (state) => state.index);
  const routes = useStore(app.routes.store, (state) => state.routes);
  const waypoints = useStore(app.waypoints.store, (state) => state.waypoints);
  const [origin] = useState(() => getOrigin(app));
  const text = useDeferredValue(typedText).trim();

  useEffect(() => {
    app.search.loadIndex();
  }, [app]);

  return useMemo(() => {
    const coordinates = parseCoordinates(text);
    const results = coordinates
      ? [{ key: 'coordinates', type: 'coordinates', coordinates }]
      : findResults({ text, filter, origin: origin.coordinates, index, routes, waypoints });
    const coordinateProblem = results.length === 0 ? diagnoseCoordinates(text) : null;
    return { text, results, coordinateProblem, origin };
  }, [text, filter, origin, index, routes, waypoints]);
}
