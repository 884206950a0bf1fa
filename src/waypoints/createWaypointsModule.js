import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { nameSchema, noteSchema } from '../format/userText';
import { roundPosition } from '../geo/positions';
import {
  deleteWaypointRow,
  insertWaypoint,
  selectWaypoints,
  updateWaypointDetails,
} from './services/waypointRepository';
import { WAYPOINT_ICONS } from './waypointIcons';

const detailsSchema = z.object({
  name: nameSchema,
  icon: z.enum(WAYPOINT_ICONS.map(({ id }) => id)),
  note: noteSchema,
});

/** Waypoints, which users see as "Saved places". `store` holds `{ waypoints }`, newest first. */
export async function createWaypointsModule({ userDatabase, services }) {
  const store = createStore(() => ({ waypoints: [] }));

  async function reloadWaypoints() {
    store.setState({ waypoints: await selectWaypoints(userDatabase) });
  }

  /** Saves a waypoint with `details` (`{ name, icon, note }`) and returns its id. */
  async function addWaypoint(coordinates, details) {
    const waypoint = {
      ...detailsSchema.parse(details),
      id: services.device.createId(),
      coordinates: roundPosition(coordinates),
      createdAt: new Date().toISOString(),
    };
    await insertWaypoint(userDatabase, waypoint);
    await reloadWaypoints();
    return waypoint.id;
  }

  async function updateWaypoint(waypointId, details) {
    await updateWaypointDetails(userDatabase, { ...detailsSchema.parse(details), id: waypointId });
    await reloadWaypoints();
  }

  async function deleteWaypoint(waypointId) {
    await deleteWaypointRow(userDatabase, waypointId);
    await reloadWaypoints();
  }

  await reloadWaypoints();
  return {
    store,
    getWaypoint: (waypointId) => store.getState().waypoints.find(({ id }) => id === waypointId),
    reloadWaypoints,
    addWaypoint,
    updateWaypoint,
    deleteWaypoint,
  };
}
