import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createPersistedStore } from '../app/createPersistedStore';
import { measureDistanceM } from '../geo/measure';
import { createLocationTracker } from './services/createLocationTracker';

const LOCATE_ZOOM = 14;
// Smaller movements are GPS noise, and each camera move queries the layers again.
const MIN_FOLLOW_DISTANCE_M = 8;

const preferencesSchema = z.object({ isOn: z.boolean().catch(false) });

/**
 * Owns the phone's position (`store`, see `createLocationTracker`) and follow mode (`followStore`).
 * Sensors run only while location is on and the map is visible.
 */
export async function createLocationModule({ services, map }) {
  const preferences = await createPersistedStore(
    services.keyValueStorage,
    'location',
    preferencesSchema,
  );
  const tracker = createLocationTracker(services.location);
  const followStore = createStore(() => ({ isFollowing: false }));
  let followedCoordinates = null;

  async function updateSensors() {
    if (!preferences.getState().isOn) return;
    if (map.store.getState().isVisible) await tracker.resume();
    else tracker.pause();
  }

  function followFix() {
    const { fix } = tracker.store.getState();
    if (!fix || !followStore.getState().isFollowing) return;
    const distanceM = followedCoordinates
      ? measureDistanceM(followedCoordinates, fix.coordinates)
      : Infinity;
    if (distanceM < MIN_FOLLOW_DISTANCE_M) return;
    followedCoordinates = fix.coordinates;
    map.followPoint(followedCoordinates, LOCATE_ZOOM);
  }

  function startFollowing() {
    followedCoordinates = null;
    followStore.setState({ isFollowing: true });
    followFix();
  }

  function stopFollowing() {
    followStore.setState({ isFollowing: false });
  }

  /** Turns location on, asking for permission if necessary, and follows the position at zoom 14. */
  async function locate() {
    await tracker.requestPermission();
    preferences.setState({ isOn: true });
    startFollowing();
    await updateSensors();
  }

  function turnOff() {
    preferences.setState({ isOn: false });
    stopFollowing();
    tracker.stop();
  }

  // The position sheet needs the dot in view above it; any other sheet is about something else.
  function handleSheetChange(sheet) {
    const shouldFollow = sheet ? sheet.type === 'position' : followStore.getState().isFollowing;
    if (shouldFollow) startFollowing();
    else stopFollowing();
  }

  function handleMapChange(state, previous) {
    const hasChanged = (field) => state[field] !== previous[field];
    if (['userPanCount', 'cameraRequestCount', 'tool'].some(hasChanged)) stopFollowing();
    if (hasChanged('sheet')) handleSheetChange(state.sheet);
    if (hasChanged('isVisible')) updateSensors();
  }

  function start() {
    const stopFunctions = [
      map.store.subscribe(handleMapChange),
      tracker.store.subscribe((state, previous) => {
        if (state.fix !== previous.fix) followFix();
      }),
      tracker.stop,
    ];
    updateSensors();
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }

  return { store: tracker.store, followStore, locate, turnOff, start };
}
