import { DOMParser } from '@xmldom/xmldom';
import { gpx } from '@tmcw/togeojson';
import * as fc from 'fast-check';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { createApp } from '../../app/createApp';
import { normalizeName } from '../../format/userText';
import { WAYPOINT_ICONS } from '../../waypoints/waypointIcons';
import { prepareImport, saveImport } from './importItems';
import { MAX_FILE_BYTE_COUNT, MAX_ITEM_COUNT, MAX_TRACK_POINT_COUNT } from './importLimits';
import { createGpxTexts, shareGpx } from './shareGpx';

const VERTICES = [
  [176.1, -39.8],
  [176.2, -39.9],
];
const DETAILS = { name: 'Car', icon: 'car', note: '' };

const createTestApp = () => createApp(createTestServices());

function listItems(app) {
  return { ...app.routes.store.getState(), ...app.waypoints.store.getState() };
}

async function saveRoute(app, { name = 'Ridge', vertices = VERTICES, closed = false } = {}) {
  vertices.forEach((vertex) => app.routes.drawing.addVertex(vertex));
  if (closed) app.routes.drawing.toggleClosed();
  return app.routes.saveDrawing(name);
}

function prepareText(app, text) {
  const bytes = new Uint8Array(Buffer.from(text));
  return prepareImport(app, { name: 'a.gpx', byteCount: bytes.length, readBytes: () => bytes });
}

async function importText(app, text) {
  await saveImport(app, await prepareText(app, text));
}

const exportAll = async (app) => (await createGpxTexts(app, listItems(app)))[0];

function createSegment(pointCount) {
  const points = Array.from(
    { length: pointCount },
    (_, index) => `<trkpt lat="-39.${index}" lon="176.${index}"/>`,
  );
  return `<trkseg>${points.join('')}</trkseg>`;
}

describe('export and import', () => {
  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.constantFrom('&', '<', '>', '"', "'", 'ā', ' ', '\n', '\r', ']]>', '&amp;'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
  });
  const nameArbitrary = textArbitrary.filter((name) => normalizeName(name) !== '');
  const positionArbitrary = fc.tuple(
    fc.double({ min: 166, max: 179, noNaN: true }),
    fc.double({ min: -48, max: -34, noNaN: true }),
  );
  const routeArbitrary = fc.record({
    name: nameArbitrary,
    vertices: fc.array(positionArbitrary, { minLength: 2 }),
    closed: fc.boolean(),
    visible: fc.boolean(),
  });
  const waypointArbitrary = fc.record({
    name: nameArbitrary,
    note: textArbitrary,
    icon: fc.constantFrom(...WAYPOINT_ICONS.map(({ id }) => id)),
    coordinates: positionArbitrary,
  });

  test('any route and waypoint import back to the same data', async () => {
    const property = fc.asyncProperty(
      routeArbitrary,
      waypointArbitrary,
      async (route, waypoint) => {
        const source = await createTestApp();
        const routeId = await saveRoute(source, route);
        await source.routes.setRouteVisible(routeId, route.visible);
        await source.waypoints.addWaypoint(waypoint.coordinates, waypoint);
        const target = await createTestApp();

        await importText(target, await exportAll(source));

        expect(listItems(target)).toEqual(listItems(source));
        expect(await target.routes.loadLines(routeId)).toEqual(
          await source.routes.loadLines(routeId),
        );
      },
    );

    await fc.assert(property, { seed: 8, numRuns: 40 });
  });

  test('a view-only track imports back with every segment and point', async () => {
    const source = await createTestApp();
    await importText(source, `<gpx><trk>${createSegment(600)}${createSegment(3)}</trk></gpx>`);
    const target = await createTestApp();

    await importText(target, await exportAll(source));

    expect(listItems(target).routes).toMatchObject([{ vertexCount: 603, lineCount: 2 }]);
    expect(await exportAll(target)).toBe(await exportAll(source));
  });

  test('another GPX reader reads an export', async () => {
    const app = await createTestApp();
    await saveRoute(app, { name: 'Tūī & <kea>' });

    const document = new DOMParser().parseFromString(await exportAll(app), 'text/xml');

    expect(gpx(document).features).toMatchObject([
      { properties: { name: 'Tūī & <kea>' }, geometry: { coordinates: VERTICES } },
    ]);
  });

  test('imports a route that was drawn east of the antimeridian', async () => {
    const app = await createTestApp();
    await saveRoute(app, { vertices: VERTICES.map(([, latitude]) => [183.5, latitude]) });

    const { routes } = await prepareText(await createTestApp(), await exportAll(app));

    expect(routes[0].lines[0][0]).toEqual([-176.5, -39.8]);
  });

  test('shares a second file when the items exceed the import limit', async () => {
    const app = await createTestApp();
    const waypoints = Array(MAX_ITEM_COUNT + 1).fill({ ...DETAILS, coordinates: VERTICES[0] });

    await shareGpx(app, 'Backup', { waypoints });

    expect(app.services.device.records.sharedFiles.map(({ uri }) => decodeURI(uri))).toEqual([
      expect.stringContaining('Backup 1 of 2.gpx'),
      expect.stringContaining('Backup 2 of 2.gpx'),
    ]);
  });

  test('keeps each file within the size limit for tracks of the maximum length', async () => {
    const segment = Array(2).fill([-176.5, -43.9]);
    const app = { routes: { loadLines: () => Array(MAX_TRACK_POINT_COUNT / 2).fill(segment) } };

    const texts = await createGpxTexts(app, { routes: [{ name: 'Out' }, { name: 'Back' }] });

    expect(texts.map((text) => text.length <= MAX_FILE_BYTE_COUNT)).toEqual([true, true]);
  });

  test('shares a file whose name has no path characters', async () => {
    const app = await createTestApp();
    await saveRoute(app);

    await shareGpx(app, '../Day 1/2', listItems(app));

    expect(await app.services.temporaryFiles.listNames('gpx-export')).toEqual(['Day 1 2.gpx']);
  });
});

describe('saving an import', () => {
  test('stores nothing before it is saved', async () => {
    const app = await createTestApp();

    await prepareText(app, `<gpx><trk>${createSegment(3)}</trk></gpx>`);

    expect(await app.userDatabase.getAll('SELECT id FROM routes')).toEqual([]);
  });

  test('leaves out items that are already saved', async () => {
    const app = await createTestApp();
    await saveRoute(app);
    await app.waypoints.addWaypoint(VERTICES[0], DETAILS);

    const preview = await prepareText(app, await exportAll(app));

    expect(preview).toMatchObject({ routes: [], waypoints: [], duplicateCount: 2 });
  });

  test('does not overwrite a route that has changed since the export', async () => {
    const app = await createTestApp();
    const routeId = await saveRoute(app);
    const text = await exportAll(app);
    await app.routes.renameRoute(routeId, 'Spur');

    await importText(app, text);

    expect(listItems(app).routes.map(({ name }) => name)).toEqual(['Spur', 'Ridge']);
  });

  test('stores no route when a later insert fails', async () => {
    const app = await createTestApp();
    const text = `<gpx><wpt lat="-39" lon="176"/><trk>${createSegment(3)}</trk></gpx>`;
    const preview = await prepareText(app, text);
    await app.userDatabase.run('DROP TABLE waypoints');

    await expect(saveImport(app, preview)).rejects.toThrow('waypoints');

    expect(await app.userDatabase.getAll('SELECT id FROM routes')).toEqual([]);
  });
});
