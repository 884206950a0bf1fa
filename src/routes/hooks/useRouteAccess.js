import { useEffect, useState } from 'react';

import { useApp } from '../../app/useApp';
import { watchRouteAccess } from '../services/watchRouteAccess';

/** The `checkId` of the drawing; a saved route uses its id. */
export const DRAWING_CHECK_ID = 'current drawing';

function publishStretches(accessStore, checkId, stretches) {
  accessStore.setState((state) => {
    const { [checkId]: previousStretches, ...otherStretches } = state.stretchesByCheckId;
    if (stretches) return { stretchesByCheckId: { ...otherStretches, [checkId]: stretches } };
    return previousStretches ? { stretchesByCheckId: otherStretches } : state;
  });
}

/**
 * Checks the access of `lines` (memoised, or null to wait) and draws the result on the map.
 * Returns `{ result, isChecking, hasFailed, progress, retry }`. After `lines` changes, `result` is
 * that of the previous lines until `isChecking` is false again.
 */
export function useRouteAccess(checkId, lines) {
  const { layers, routes } = useApp();
  const [outcome, setOutcome] = useState({ lines: undefined, result: null });
  const [progress, setProgress] = useState(0);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!lines) return undefined;
    function applyResult(result) {
      setOutcome({ lines, result });
      publishStretches(routes.accessStore, checkId, result?.stretches);
    }
    const stopWatching = watchRouteAccess(layers, lines, {
      onResult: applyResult,
      onProgress: (fraction) => setProgress(Math.floor(fraction * 20) / 20),
      onError(error) {
        console.warn(`The access check of "${checkId}" failed: ${error.message}`);
        applyResult(null);
      },
    });
    return () => {
      stopWatching();
      publishStretches(routes.accessStore, checkId, null);
    };
  }, [layers, routes, checkId, lines, attemptCount]);

  function retry() {
    setOutcome({ lines: undefined, result: null });
    setAttemptCount(attemptCount + 1);
  }

  const isChecking = outcome.lines !== lines;
  const hasFailed = !isChecking && outcome.result === null;
  return { result: outcome.result, isChecking, hasFailed, progress, retry };
}
