import { subtractBboxes } from '../../geo/bbox';
import { BOUNDARY_ERROR_M, getSearchBbox, SEARCH_RADIUS_M } from '../../geo/classifyPolygons';
import { locateAccess } from './classifyAccess';

/** Tests whether every edge that `accuracyM` could reach lies within the data that is read. */
export function isAccuracySufficient(accuracyM) {
  return accuracyM !== null && accuracyM + BOUNDARY_ERROR_M <= SEARCH_RADIUS_M;
}

/**
 * Classifies `coordinates` on the stored full-detail data of the `layers` module, whatever the
 * user's filters. Resolves to the result of `classifyAccess` with its `feature`, or to a `status` of
 * `imprecise` or `noData`. Missing data is requested; `isPublished` says whether it exists.
 */
export async function readAccessStatus(layers, { coordinates, accuracyM }) {
  if (!isAccuracySufficient(accuracyM)) return { status: 'imprecise' };
  const bbox = getSearchBbox(coordinates);
  const { features, isComplete } = await layers.queryDetail('publicAccess', bbox, {
    geometryType: 'polygon',
  });
  if (!isComplete) {
    layers.requestDetail('publicAccess', bbox);
    const { coverage } = layers.store.getState().layers.publicAccess;
    const isPublished = !coverage || subtractBboxes(bbox, coverage).length === 0;
    return { status: 'noData', isPublished };
  }
  const { classification, feature } = locateAccess({ coordinates, accuracyM, features });
  return { ...classification, feature };
}
