import { createStore } from 'zustand/vanilla';

import { createSensorWatcher } from './createSensorWatcher';

/** A fix of this age or more is stale. */
export const MAX_FIX_AGE_MS = 60000;

const HEADING_STEP_DEG = 5;
const NO_POSITION = { fix: null, headingDeg: null, isApproximate: false };

function getFixStatus(fix) {
  if (!fix) return 'searching';
  return Date.now() - fix.timestamp < MAX_FIX_AGE_MS ? 'current' : 'stale';
}

/** Returns `isApproximate` and, as `blockingStatus`, any reason why positions are unavailable. */
async function readAvailability(locationService) {
  try {
    if (!(await locationService.hasServicesEnabled())) return { blockingStatus: 'servicesOff' };
    const { status, isApproximate } = await locationService.getPermission();
    if (status === 'granted') return { isApproximate };
    // A one-time permission lapses to undetermined, and only a tap on Locate asks again.
    return { blockingStatus: status === 'denied' ? 'denied' : 'off' };
  } catch {
    return { blockingStatus: 'failed' };
  }
}

/**
 * Tracks the phone's position in `store`: `{ status, fix, headingDeg, isApproximate }`.
 * `status` is off, denied, servicesOff, failed, searching, current or stale.
 */
export function createLocationTracker(locationService) {
  const store = createStore(() => ({ status: 'off', ...NO_POSITION }));
  let staleTimer = null;
  let latestRequestId = 0;

  const watcher = createSensorWatcher(locationService, {
    // The phone's clock can be behind the satellites', and a fix must not stay current for longer.
    onFix: (fix) => setFix({ ...fix, timestamp: Math.min(fix.timestamp, Date.now()) }),
    onHeading: setHeading,
    onError: () => checkAvailability(),
  });

  function setFix(fix) {
    const status = getFixStatus(fix);
    store.setState({ status, fix });
    clearTimeout(staleTimer);
    if (status !== 'current') return;
    staleTimer = setTimeout(markFixStale, fix.timestamp + MAX_FIX_AGE_MS - Date.now());
  }

  function markFixStale() {
    store.setState({ status: 'stale' });
    checkAvailability();
  }

  function setHeading(headingDeg) {
    const roundedDeg = Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG;
    store.setState({ headingDeg: headingDeg === null ? null : roundedDeg });
  }

  /** Stops the sensors and keeps the last fix, which becomes stale in time. */
  function pause() {
    latestRequestId += 1;
    watcher.stop();
  }

  /** Stops the sensors and discards the last fix. */
  function stop(status = 'off') {
    pause();
    clearTimeout(staleTimer);
    store.setState({ status, ...NO_POSITION });
  }

  /** Stops if permission or location services have been withdrawn; otherwise resolves to `true`. */
  async function checkAvailability() {
    const requestId = latestRequestId;
    const { blockingStatus, isApproximate = false } = await readAvailability(locationService);
    if (requestId !== latestRequestId) return false;
    store.setState({ isApproximate });
    if (blockingStatus) stop(blockingStatus);
    return !blockingStatus;
  }

  /** Starts the sensors afresh if the phone allows it. It never prompts for permission. */
  async function resume() {
    pause();
    // Timers do not run in the background, so the fix may have aged unnoticed.
    const { fix } = store.getState();
    if (fix) setFix(fix);
    if (!(await checkAvailability())) return;
    setFix(store.getState().fix);
    watcher.start();
  }

  /** Shows the permission prompt if the phone still allows one. `resume` reads the answer. */
  async function requestPermission() {
    await locationService.requestPermission().catch(() => stop('failed'));
  }

  return { store, requestPermission, resume, pause, stop };
}
