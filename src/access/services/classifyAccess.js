import { classifyPolygons } from '../../geo/classifyPolygons';
import { filterAccessFeatures, listAccessTypeIds } from '../accessTypes';

/**
 * Relates `coordinates` (`[lon, lat]`) to all the access land in `features` taken together.
 *
 * `accessTypes` lists the types that contain the position. `nearestAccessType` is the first of
 * them, or else the type of the nearest edge. See `classifyPolygons` for the other fields.
 */
export function classifyAccess({ coordinates, accuracyM, features }) {
  const { status, containingFeatures, nearestFeature, boundaryDistanceM, boundaryBearingDeg } =
    classifyPolygons({ coordinates, accuracyM, features: filterAccessFeatures(features) });
  const accessTypes = listAccessTypeIds(containingFeatures);
  return {
    status,
    accessTypes,
    nearestAccessType: accessTypes[0] ?? nearestFeature?.properties.accessType ?? null,
    boundaryDistanceM,
    boundaryBearingDeg,
  };
}
