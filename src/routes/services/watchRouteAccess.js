import { checkRouteAccess } from '../../access/services/checkRouteAccess';

const RECHECK_DELAY_MS = 300;

/**
 * Checks `lines` now, and again after the stored layer data has changed, until the returned
 * function is called. A change does not interrupt a running check, so a long track still finishes.
 */
export function watchRouteAccess(layers, lines, { onResult, onProgress, onError }) {
  const controller = new AbortController();
  const { signal } = controller;
  const getDataRevision = () => layers.store.getState().dataRevision;
  let checkedRevision = null;
  let isBusy = false;
  let timer = null;

  async function runCheck() {
    checkedRevision = getDataRevision();
    try {
      const result = await checkRouteAccess(layers, lines, { signal, onProgress });
      if (!signal.aborted) onResult(result);
    } catch (error) {
      if (!signal.aborted) onError(error);
    }
    isBusy = false;
    scheduleCheck(RECHECK_DELAY_MS);
  }

  function scheduleCheck(delayMs) {
    if (signal.aborted || isBusy || checkedRevision === getDataRevision()) return;
    isBusy = true;
    timer = setTimeout(runCheck, delayMs);
  }

  const unsubscribe = layers.store.subscribe(() => scheduleCheck(RECHECK_DELAY_MS));
  scheduleCheck(0);
  return () => {
    controller.abort();
    clearTimeout(timer);
    unsubscribe();
  };
}
