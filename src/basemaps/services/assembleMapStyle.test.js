import { getBasemap } from '../basemapCatalogue';
import { assembleMapStyle } from './assembleMapStyle';

const PROVIDER_STYLE = {
  sprite: 'https://maps.test/sprites/topographic',
  sources: { linz: { type: 'vector', tiles: ['https://maps.test/{z}/{x}/{y}.pbf'], maxzoom: 15 } },
  layers: [
    {
      id: 'names',
      type: 'symbol',
      source: 'linz',
      layout: { 'text-field': '{name}', 'text-font': ['Roboto Black'] },
    },
    { id: 'roads', type: 'line', source: 'linz' },
  ],
};

function assembleStyle(overrides) {
  return assembleMapStyle({
    basemap: getBasemap('default'),
    providerStyle: PROVIDER_STYLE,
    storedMaxZoom: null,
    getUri: (path) => `file:///data/${path}`,
    ...overrides,
  });
}

test('draws labels above access land and routes, and below markers', () => {
  const expectedOrder = ['roads', 'anchor-accessFill', 'anchor-routes', 'names', 'anchor-markers'];

  const layerIds = assembleStyle().layers.map(({ id }) => id);

  expect(layerIds.filter((id) => expectedOrder.includes(id))).toEqual(expectedOrder);
});

test('reads glyphs and sprites from files', () => {
  expect(assembleStyle()).toMatchObject({
    glyphs: 'file:///data/glyphs/{fontstack}/{range}.pbf',
    sprite: 'file:///data/basemaps/default/sprite',
  });
});

test("maps the provider's fonts onto a bundled stack", () => {
  const labelLayer = assembleStyle().layers.find(({ id }) => id === 'names');

  expect(labelLayer.layout['text-font']).toEqual(['Inter Bold']);
});

test('limits the stored source to the stored zoom', () => {
  expect(assembleStyle({ storedMaxZoom: 12 }).sources.stored).toEqual({
    type: 'vector',
    tiles: ['file:///data/tiles/vector/{z}/{x}/{y}.pbf'],
    maxzoom: 12,
  });
});

test('draws the outline of the country when there is no provider style', () => {
  const { layers } = assembleStyle({ providerStyle: undefined });

  expect(layers.map(({ id }) => id)).toContain('outline-land');
});
