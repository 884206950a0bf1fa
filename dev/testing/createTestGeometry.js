import CheapRuler from 'cheap-ruler';

import { createBboxRing } from '../../src/geo/bbox';

/** The main islands, without the Chatham Islands. */
export const NEW_ZEALAND_BBOX = [166.2, -47.4, 178.7, -34.3];

/** The origin of the test geometry, in the Ruahine Range. */
export const TEST_ORIGIN = [176, -40];

const ruler = new CheapRuler(TEST_ORIGIN[1], 'meters');

/** Returns the `[lon, lat]` that is `eastM` and `northM` from `TEST_ORIGIN`. */
export function createPosition(eastM, northM) {
  return ruler.offset(TEST_ORIGIN, eastM, northM);
}

/** Converts `[eastM, northM]` pairs to positions. */
export function createLine(offsets) {
  return offsets.map(([eastM, northM]) => createPosition(eastM, northM));
}

export function createRectangleRing(extent) {
  return createLine(createBboxRing(extent));
}

export function createParcel(rings, accessType = 'conservationLand') {
  return {
    type: 'Feature',
    properties: { accessType },
    geometry: { type: 'Polygon', coordinates: rings },
  };
}

/** Returns an access feature for `extent`: `[westM, southM, eastM, northM]`. */
export function createRectangleParcel(extent, accessType) {
  return createParcel([createRectangleRing(extent)], accessType);
}

/** Returns a closed ring of `vertexCount` vertices at `getRadiusM(angle)` from the origin. */
export function createRadialRing(vertexCount, getRadiusM) {
  return Array.from({ length: vertexCount + 1 }, (_, index) => {
    const angle = ((index % vertexCount) / vertexCount) * 2 * Math.PI;
    const radiusM = getRadiusM(angle);
    return createPosition(radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });
}
