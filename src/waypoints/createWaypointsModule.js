import { createStore } from 'zustand/vanilla';

import { nameSchema, normalizeNote } from '../format/userText';
import { roundPosition } from '../geo/positions';
import {
  deleteWaypointRow,
  insertWaypoint,
  selectWaypoints,
  updateWaypointDetails,
} from './services/waypointRepository';

const WAYPOINT_ZOOM = 14;

function normalizeDetails({ name, icon, note }) {
  return { name: nameSchema.parse(name), icon, note: normalizeNote(note) };
}

/** Waypoints, which users see as "Saved places". `store` holds `{ waypoints }`, newest first. */
export async function createWaypointsModule({ userDatabase, services, map }) {
  const store = createStore(() => ({ waypoints: [] }));
  const getWaypoint = (waypointId) =>
    store.getState().waypoints.find(({ id }) => id === waypointId);

  async function reloadWaypoints() {
    store.setState({ waypoints: await selectWaypoints(userDatabase) });
  }

  /** Saves a waypoint with `details` (`{ name, icon, note }`) and returns its id. */
  async function addWaypoint(coordinates, details) {
    const waypoint = {
      ...normalizeDetails(details),
      id: services.device.createId(),
      coordinates: roundPosition(coordinates),
      createdAt: new Date().toISOString(),
    };
    await insertWaypoint(userDatabase, waypoint);
    await reloadWaypoints();
    return waypoint.id;
  }

  async function updateWaypoint(waypointId, details) {
    await updateWaypointDetails(userDatabase, { ...normalizeDetails(details), id: waypointId });
    await reloadWaypoints();
  }

  async function deleteWaypoint(waypointId) {
    await deleteWaypointRow(userDatabase, waypointId);
    await reloadWaypoints();
  }

  function showWaypoint(waypointId) {
    map.openSheet('waypoint', { waypointId });
    map.showPoint(getWaypoint(waypointId).coordinates, WAYPOINT_ZOOM);
  }

  await reloadWaypoints();
  return {
    store,
    getWaypoint,
    showWaypoint,
    reloadWaypoints,
    addWaypoint,
    updateWaypoint,
    deleteWaypoint,
  };
}
