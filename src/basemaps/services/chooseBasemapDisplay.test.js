import { chooseBasemapDisplay } from './chooseBasemapDisplay';

const VECTOR_AREA = { tilesetId: 'vector', bbox: [175, -41, 177, -39], maxZoom: 14 };
const createViewport = (zoom, longitude = 176) => ({
  zoom,
  center: [longitude, -40],
  bbox: [longitude - 0.1, -40.1, longitude + 0.1, -39.9],
});

function chooseDisplay(overrides) {
  return chooseBasemapDisplay({
    basemapId: 'default',
    styles: { default: {}, relief: {}, imagery: {} },
    storedAreas: [VECTOR_AREA],
    viewport: createViewport(12),
    isOnline: true,
    providerStatus: 'answering',
    ...overrides,
  });
}

test('shows stored tiles online when they cover the view in enough detail', () => {
  expect(chooseDisplay().isStored).toBe(true);
});

test('shows the provider past the stored zoom while it answers', () => {
  expect(chooseDisplay({ viewport: createViewport(15) }).isStored).toBe(false);
});

test.each(['unknown', 'slow', 'failing'])(
  'enlarges stored tiles past their zoom while the provider is %s',
  (providerStatus) => {
    const display = chooseDisplay({ viewport: createViewport(17), providerStatus });

    expect(display).toMatchObject({ isStored: true, storedMaxZoom: 14 });
  },
);

test('enlarges stored tiles when the provider answers but its tiles fail', () => {
  expect(chooseDisplay({ viewport: createViewport(17), hasLoadError: true }).isStored).toBe(true);
});

test('replaces a basemap whose style failed to load with the stored one', () => {
  expect(chooseDisplay({ basemapId: 'topographic', hasLoadError: true }).basemapId).toBe('default');
});

test('uses the zoom that covers the whole view when regions differ in detail', () => {
  const detailedArea = { tilesetId: 'vector', bbox: [175.99, -41, 177, -39], maxZoom: 15 };

  const display = chooseDisplay({ storedAreas: [VECTOR_AREA, detailedArea], isOnline: false });

  expect(display.storedMaxZoom).toBe(14);
});

test.each(['relief', 'imagery'])('replaces %s offline with the stored basemap', (basemapId) => {
  expect(chooseDisplay({ basemapId, isOnline: false }).basemapId).toBe('default');
});

test('keeps an online-only basemap while the provider answers', () => {
  expect(chooseDisplay({ basemapId: 'relief' }).basemapId).toBe('relief');
});

test('shows the outline of the country offline outside every region', () => {
  const display = chooseDisplay({ viewport: createViewport(12, 170), isOnline: false });

  expect(display).toMatchObject({ isStored: false, isOutlineVisible: true });
});

test('hides the outline when zoomed out over a region', () => {
  const viewport = { zoom: 8, center: [176, -40], bbox: [174, -42, 178, -38] };

  expect(chooseDisplay({ viewport, isOnline: false }).isOutlineVisible).toBe(false);
});
