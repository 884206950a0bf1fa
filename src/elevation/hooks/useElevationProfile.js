import { useEffect, useState } from 'react';

import { useApp } from '../../app/useApp';

const LOADING_STATE = { status: 'loading', progress: 0 };

/** Returns `{ status: 'loading' | 'failed' | 'ready', progress, profile, retry }` for a track. */
export function useElevationProfile(cacheKey, geometry) {
  const { elevation } = useApp();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const applyState = (nextState) => !signal.aborted && setState({ ...nextState, cacheKey });
    const onProgress = (progress) => applyState({ status: 'loading', progress });
    elevation.loadProfile(cacheKey, geometry, { signal, onProgress }).then(
      (profile) => applyState({ status: 'ready', profile }),
      () => {
        applyState({ status: 'failed' });
        controller.abort();
      },
    );
    return () => controller.abort();
  }, [elevation, cacheKey, geometry, attemptCount]);

  const retry = () => {
    setState(LOADING_STATE);
    setAttemptCount(attemptCount + 1);
  };
  return { ...(state.cacheKey === cacheKey ? state : LOADING_STATE), retry };
}
