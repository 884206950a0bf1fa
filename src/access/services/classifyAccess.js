import { classifyPolygons } from '../../geo/classifyPolygons';
import { filterAccessFeatures, listAccessTypeIds } from '../accessTypes';

/** Returns the `classification` of `classifyAccess` and the `feature` that has its nearest type. */
export function locateAccess({ coordinates, accuracyM, features }) {
  const { status, containingFeatures, nearestFeature, boundaryDistanceM, boundaryBearingDeg } =
    classifyPolygons({ coordinates, accuracyM, features: filterAccessFeatures(features) });
  const accessTypes = listAccessTypeIds(containingFeatures);
  const feature =
    containingFeatures.find(({ properties }) => properties.accessType === accessTypes[0]) ??
    nearestFeature;
  const nearestAccessType = feature?.properties.accessType ?? null;
  return {
    classification: {
      status,
      accessTypes,
      nearestAccessType,
      boundaryDistanceM,
      boundaryBearingDeg,
    },
    feature,
  };
}

/**
 * Relates `coordinates` (`[lon, lat]`) to all the access land in `features` taken together.
 *
 * `accessTypes` lists the types that contain the position. `nearestAccessType` is the first of
 * them, or else the type of the nearest edge. See `classifyPolygons` for the other fields.
 */
export function classifyAccess({ coordinates, accuracyM, features }) {
  return locateAccess({ coordinates, accuracyM, features }).classification;
}
