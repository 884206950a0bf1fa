/** The data of a map source that has nothing to draw. */
export const EMPTY_COLLECTION = { type: 'FeatureCollection', features: [] };
