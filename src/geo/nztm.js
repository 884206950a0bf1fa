import proj4 from 'proj4';

import { containsPoint } from './bbox';

const NZTM_BBOX = [165, -48, 180, -34];

const projection = proj4(
  '+proj=tmerc +lat_0=0 +lon_0=173 +k=0.9996 +x_0=1600000 +y_0=10000000 +ellps=GRS80 +units=m',
);

/** Returns NZTM2000 `{ easting, northing }` in whole metres, or `null` outside `NZTM_BBOX`. */
export function convertToNztm(coordinates) {
  if (!containsPoint(NZTM_BBOX, coordinates)) return null;
  const [easting, northing] = projection.forward(coordinates);
  return { easting: Math.round(easting), northing: Math.round(northing) };
}

/** Returns the `[lon, lat]` of an NZTM2000 position, or `null` outside `NZTM_BBOX`. */
export function convertFromNztm({ easting, northing }) {
  if (!Number.isFinite(easting) || !Number.isFinite(northing)) return null;
  const coordinates = projection.inverse([easting, northing]);
  return containsPoint(NZTM_BBOX, coordinates) ? coordinates : null;
}
