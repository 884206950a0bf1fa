import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '../../app/useApp';
import { useMapState } from '../../map/hooks/useMapState';
import { MAX_FIX_AGE_MS } from '../services/createLocationTracker';
import { describeLocationProblem } from '../services/describeLocation';

const CLOCK_INTERVAL_MS = 5000;

const selectPosition = ({ status, fix, isApproximate }) => ({ status, fix, isApproximate });

/** Returns the time, refreshed while `isRunning`, so that an age on screen keeps counting. */
function useClock(isRunning) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (!isRunning) return undefined;
    const updateClock = () => setNowMs(Date.now());
    updateClock();
    const timer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return nowMs;
}

/** Returns `{ status, fix, fixAgeMs, problem }`; see `describeLocationProblem` for `problem`. */
export function useLocationState() {
  const state = useStore(useApp().location.store, useShallow(selectPosition));
  const isVisible = useMapState((mapState) => mapState.isVisible);
  const { status, fix } = state;
  const nowMs = useClock(isVisible && fix !== null);
  // The clock can lag the moment at which a fix turns stale by up to one interval.
  const minAgeMs = status === 'stale' ? MAX_FIX_AGE_MS : 0;
  const fixAgeMs = fix && Math.max(minAgeMs, nowMs - fix.timestamp);
  return { status, fix, fixAgeMs, problem: describeLocationProblem(state, fixAgeMs) };
}
