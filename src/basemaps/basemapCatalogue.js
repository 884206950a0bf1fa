export const DEFAULT_BASEMAP_ID = 'default';

/** The basemaps in picker order. `stylePath` is relative to the map provider's URL. */
export const BASEMAPS = [
  {
    id: 'topographic',
    name: 'Topographic',
    description: 'Contours, bush and full detail',
    stylePath: 'styles/topographic-v2.json?exclude=hillshade',
    tilesetId: 'vector',
    onlineOnly: false,
  },
  {
    id: 'default',
    name: 'Default',
    description: 'Light, so access land stands out',
    stylePath: 'styles/topolite-v2.json?exclude=hillshade',
    tilesetId: 'vector',
    onlineOnly: false,
  },
  {
    id: 'relief',
    name: 'Default with relief',
    description: 'Shaded hills',
    stylePath: 'styles/topolite-v2.json',
    tilesetId: 'vector',
    onlineOnly: true,
  },
  {
    id: 'imagery',
    name: 'Imagery',
    description: 'Aerial photos',
    stylePath: 'styles/aerial.json',
    tilesetId: 'imagery',
    onlineOnly: false,
  },
  {
    id: 'imageryLabels',
    name: 'Imagery with labels',
    description: 'Roads and names',
    stylePath: 'styles/aerial,labels-v2.json',
    tilesetId: 'imagery',
    onlineOnly: true,
  },
];

export function getBasemap(basemapId) {
  return BASEMAPS.find(({ id }) => id === basemapId);
}

/** Returns the basemaps that one download of `tilesetId` serves. */
export function listOfflineBasemaps(tilesetId) {
  return BASEMAPS.filter((basemap) => basemap.tilesetId === tilesetId && !basemap.onlineOnly);
}
