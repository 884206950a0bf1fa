import { getCoordinatesBbox } from '../../geo/bbox';

const POINT_ZOOM = 14;
const PLACE_ZOOM = 13;

function showPin(app, { coordinates, title }, zoom) {
  app.pin.dropPin(coordinates, { title });
  app.map.showPoint(coordinates, zoom);
}

/** Opens the feature's pop-up, or drops a titled pin when its partition is not on the phone. */
async function showFeature(app, result) {
  const { layerId, id: featureId, coordinates } = result;
  const feature = await app.layers.getFeature(layerId, featureId);
  if (!feature) {
    showPin(app, result, PLACE_ZOOM);
    return;
  }
  app.map.openSheet('feature', { layerId, featureId, coordinates });
  if (feature.geometry.type === 'Point') app.map.showPoint(coordinates, POINT_ZOOM);
  else app.map.showBounds(getCoordinatesBbox(feature.geometry.coordinates));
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
