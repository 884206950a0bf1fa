import { useEffect, useState } from 'react';

import { useApp } from '../../app/useApp';

const LOADING_STATE = { lines: null, hasFailed: false };

/** Loads the geometry of a saved route: `{ lines, hasFailed }`, with `lines` null until then. */
export function useRouteLines(routeId) {
  const { routes } = useApp();
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    let isCurrent = true;
    routes.loadLines(routeId).then(
      (lines) => isCurrent && setState({ routeId, lines, hasFailed: lines === null }),
      () => isCurrent && setState({ routeId, lines: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [routes, routeId]);

  return state.routeId === routeId ? state : LOADING_STATE;
}
