import { getCoordinatesBbox } from '../../geo/bbox';

const POINT_ZOOM = 14;
const PLACE_ZOOM = 13;

function showPin(app, { coordinates, title }, zoom) {
  app.pin.dropPin(coordinates, { title });
  app.map.showPoint(coordinates, zoom);
}

function openPopUp({ map }, { layerId, id: featureId, coordinates }, { geometry }) {
  map.openSheet('feature', { layerId, featureId, coordinates });
  if (geometry.type === 'Point') map.showPoint(coordinates, POINT_ZOOM);
  else map.showBounds(getCoordinatesBbox(geometry.coordinates));
}

/** Fetches the partition of `result` and opens its pop-up, unless the pin's sheet has closed. */
async function replacePinWithPopUp(app, result) {
  const { layerId, id: featureId, coordinates } = result;
  const pinSheet = app.map.store.getState().sheet;
  await app.layers.requestDetail(layerId, [...coordinates, ...coordinates]);
  const feature = await app.layers.getFeature(layerId, featureId);
  if (!feature || app.map.store.getState().sheet !== pinSheet) return;
  app.pin.removePin();
  openPopUp(app, result, feature);
}

/** Opens the feature's pop-up. A titled pin stands in for as long as the feature is not stored. */
async function showFeature(app, result) {
  const feature = await app.layers.getFeature(result.layerId, result.id);
  if (feature) {
    openPopUp(app, result, feature);
    return;
  }
  showPin(app, result, PLACE_ZOOM);
  replacePinWithPopUp(app, result).catch((error) =>
    console.warn(`Loading feature ${result.layerId}/${result.id} failed: ${error.message}`),
  );
}

const SHOW_BY_TYPE = {
  feature: showFeature,
  placeName: (app, result) => showPin(app, result, PLACE_ZOOM),
  coordinates: (app, { coordinates }) => showPin(app, { coordinates }, POINT_ZOOM),
  route: (app, { id }) => app.routes.showRoute(id),
  waypoint: (app, { id }) => app.waypoints.showWaypoint(id),
};

/** Moves the map to a search result and opens its sheet. */
export async function showResult(app, result) {
  await SHOW_BY_TYPE[result.type](app, result);
}
