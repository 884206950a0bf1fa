import { ACCESS_TYPE_IDS } from '../../access/accessTypes';
import {
  containsPoint,
  getBboxCenter,
  getBboxIntersection,
  METRES_PER_DEGREE,
  padBbox,
} from '../../geo/bbox';
import { listLines } from '../../geo/measure';
import { createTimeSlicer } from './scheduling';
import { createProjection, createSubpath, listRings } from './thumbnailGeometry';

// Bounds the full-detail geometry that is parsed for a large region.
const MAX_RADIUS_M = 8000;
const MAX_HUT_COUNT = 6;

/** Returns the largest ground square, up to `MAX_RADIUS_M`, around the centre of `bbox`. */
function getCentralSquare(bbox) {
  const center = getBboxCenter(bbox);
  const centerBbox = [...center, ...center];
  const [minLon, minLat, maxLon, maxLat] = getBboxIntersection(
    bbox,
    padBbox(centerBbox, MAX_RADIUS_M),
  );
  const widthDeg = (maxLon - minLon) * Math.cos((center[1] * Math.PI) / 180);
  const sideM = Math.min(widthDeg, maxLat - minLat) * METRES_PER_DEGREE;
  return padBbox(centerBbox, sideM / 2);
}

/**
 * Draws the stored access land, tracks and huts at the centre of `bbox` as plain data:
 * `{ accessPaths: { [accessType]: pathData }, trackPath, hutPositions }`.
 */
export async function createThumbnail(layers, bbox, signal) {
  const square = getCentralSquare(bbox);
  const project = createProjection(square);
  const yieldIfDue = createTimeSlicer(signal);
  const queryFeatures = async (layerId, geometryType) =>
    (await layers.queryDetail(layerId, square, { geometryType, signal })).features;

  async function createPath(features, listParts) {
    let pathData = '';
    for (const { geometry } of features) {
      await yieldIfDue();
      for (const part of listParts(geometry)) pathData += createSubpath(part, project);
    }
    return pathData;
  }

  const parcels = await queryFeatures('publicAccess', 'polygon');
  const accessPaths = {};
  for (const accessType of ACCESS_TYPE_IDS) {
    const features = parcels.filter(({ properties }) => properties.accessType === accessType);
    if (features.length > 0) accessPaths[accessType] = await createPath(features, listRings);
  }
  return {
    accessPaths,
    trackPath: await createPath(await queryFeatures('tracks', 'line'), listLines),
    hutPositions: (await layers.listPoints('huts'))
      .map((hut) => hut.geometry.coordinates)
      .filter((coordinates) => containsPoint(square, coordinates))
      .slice(0, MAX_HUT_COUNT)
      .map(project),
  };
}
