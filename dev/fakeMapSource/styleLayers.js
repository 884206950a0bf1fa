export const VECTOR_SOURCE_ID = 'LINZ Basemaps';

const matchKind = (...kinds) => ['match', ['get', 'kind'], kinds, true, false];
const scaleWithZoom = (valueAtZoom10, valueAtZoom16) => [
  ...['interpolate', ['exponential', 1.4], ['zoom']],
  ...[10, valueAtZoom10, 16, valueAtZoom16],
];
const selectByKind = (kind, value, fallback) => ['match', ['get', 'kind'], kind, value, fallback];

function createLayer(id, type, sourceLayer, properties) {
  return { id, type, source: VECTOR_SOURCE_ID, 'source-layer': sourceLayer, ...properties };
}

function createFillLayer(sourceLayer, color) {
  return createLayer(sourceLayer, 'fill', sourceLayer, { paint: { 'fill-color': color } });
}

function createLineLayer(id, sourceLayer, color, width, properties) {
  return createLayer(id, 'line', sourceLayer, {
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
    ...properties,
  });
}

/** Returns the land cover layers, which are drawn below the hillshade. */
export function createLandLayers(palette) {
  return [
    { id: 'background', type: 'background', paint: { 'background-color': palette.water } },
    createFillLayer('land', palette.land),
    createLineLayer('fences', 'paddocks', palette.fence, 0.6, { minzoom: 12 }),
    createFillLayer('bush', palette.bush),
    createFillLayer('tussock', palette.tussock),
  ];
}

export function createLineworkLayers(palette) {
  const riverWidth = scaleWithZoom(
    ['match', ['get', 'kind'], 'river', 1.6, 'stream', 0.8, 0.3],
    ['match', ['get', 'kind'], 'river', 18, 'stream', 5, 1.8],
  );
  const getRoadWidth = (casingWidth) =>
    scaleWithZoom(
      selectByKind('highway', 1.6 + casingWidth, 0.6 + casingWidth),
      selectByKind('highway', 10 + casingWidth, 6 + casingWidth),
    );
  const roadColor = selectByKind('highway', palette.highway, palette.road);
  return [
    createLineLayer('contours', 'contours', palette.contour, selectByKind('index', 1, 0.45)),
    createLineLayer('rivers', 'rivers', palette.river, riverWidth),
    createFillLayer('lakes', palette.water),
    createLineLayer('lake-shores', 'lakes', palette.river, 1),
    createLineLayer('coastline', 'land', palette.river, 1),
    createFillLayer('buildings', palette.building),
    createLineLayer('road-casings', 'roads', palette.roadCasing, getRoadWidth(1.4)),
    createLineLayer('roads', 'roads', roadColor, getRoadWidth(0)),
  ];
}

export function createLabelLayers(palette) {
  const createLabelLayer = (id, sourceLayer, { font, size, color, layout, ...properties }) =>
    createLayer(`${id}-labels`, 'symbol', sourceLayer, {
      layout: { 'text-field': ['get', 'name'], 'text-font': [font], 'text-size': size, ...layout },
      paint: { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.3 },
      ...properties,
    });
  const alongLine = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-max-angle': 50 };
  const regularText = { font: 'Open Sans Regular', size: 11, color: palette.text };
  const waterText = { font: 'Open Sans Italic', size: 11.5, color: palette.waterText };
  return [
    createLabelLayer('contour', 'contours', {
      ...regularText,
      size: 9,
      color: palette.contourText,
      layout: alongLine,
      minzoom: 13,
    }),
    createLabelLayer('river', 'labelLines', {
      ...waterText,
      layout: { ...alongLine, 'text-offset': [0, -1.1] },
      minzoom: 11.5,
    }),
    createLabelLayer('road', 'roads', { ...regularText, layout: alongLine, minzoom: 13 }),
    createLabelLayer('peak', 'places', {
      ...regularText,
      layout: { 'icon-image': 'peak', 'text-anchor': 'top', 'text-offset': [0, 0.6] },
      filter: matchKind('Peak'),
      minzoom: 10.5,
    }),
    createLabelLayer('water', 'places', {
      ...waterText,
      layout: { 'text-max-width': 5 },
      filter: matchKind('Lake', 'Bay'),
      minzoom: 10,
    }),
    createLabelLayer('range', 'places', {
      ...regularText,
      size: 13,
      layout: { 'text-transform': 'uppercase', 'text-letter-spacing': 0.25, 'text-max-width': 20 },
      filter: matchKind('Range'),
      minzoom: 9,
    }),
    createLabelLayer('settlement', 'places', {
      font: 'Open Sans Bold',
      size: selectByKind('Town', 14, 11.5),
      color: palette.text,
      filter: matchKind('Town', 'Locality'),
    }),
  ];
}
