import fs from 'node:fs';

import { createTestServices } from '../dev/testing/createTestServices';
import { openMigratedDatabase } from '../src/database/openMigratedDatabase';
import { USER_DATABASE_NAME, USER_MIGRATIONS } from '../src/database/userMigrations';
import { prepareImport, saveImport } from '../src/gpx/services/importItems';
import { createGpxTexts } from '../src/gpx/services/shareGpx';
import { createRoutesModule } from '../src/routes/createRoutesModule';
import { createWaypointsModule } from '../src/waypoints/createWaypointsModule';
import { getDataPath } from './checkEnvironment';

async function createLibraryApp() {
  const services = createTestServices();
  const userDatabase = await openMigratedDatabase(
    services.sqlite,
    USER_DATABASE_NAME,
    USER_MIGRATIONS,
  );
  const app = { services, userDatabase };
  return {
    ...app,
    routes: await createRoutesModule(app),
    waypoints: await createWaypointsModule(app),
  };
}

async function importBytes(bytes) {
  const app = await createLibraryApp();
  const fractions = [];
  const document = { name: 'te-araroa.gpx', byteCount: bytes.length, readBytes: async () => bytes };
  const onProgress = (fraction) => fractions.push(fraction);
  await saveImport(app, await prepareImport(app, document, { onProgress }));
  return { app, fractions, routes: app.routes.store.getState().routes };
}

const sumField = (routes, field) => routes.reduce((total, route) => total + route[field], 0);

describe('importing Te Araroa', () => {
  let trail;

  beforeAll(async () => {
    trail = await importBytes(new Uint8Array(fs.readFileSync(getDataPath('tracks/te-araroa.gpx'))));
  });

  test('keeps all 21 tracks, 24 segments and 38,661 points', () => {
    const { routes } = trail;

    expect([routes.length, sumField(routes, 'lineCount'), sumField(routes, 'vertexCount')]).toEqual(
      [21, 24, 38661],
    );
  });

  test('reports progress in steps of at most 2%', () => {
    const fractions = [0, ...trail.fractions, 1];
    const steps = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);

    expect(steps.filter((step) => step < 0 || step > 0.02)).toEqual([]);
  });

  test('measures the seven walked stretches within 0.5% of the 3,056.8 km that the file states', () => {
    const stretches = trail.routes.filter(({ name }) => name.includes('(SOBO)'));

    expect(Math.abs(sumField(stretches, 'lengthM') / 3056800 - 1)).toBeLessThan(0.005);
  });

  test('exports a file that imports back to the same routes', async () => {
    const [text] = await createGpxTexts(trail.app, { routes: trail.routes });

    const { routes } = await importBytes(new TextEncoder().encode(text));

    expect(new Set(routes)).toEqual(new Set(trail.routes));
  });

  test('simplifies a copy of the longest track to 500 vertices or fewer', async () => {
    const { routes } = trail.app;
    const longestTrack = trail.routes.find(({ name }) => name.includes('3/7'));

    await routes.editRouteCopy(longestTrack.id, 0);

    expect(routes.drawing.store.getState().shape.vertices.length).toBeLessThanOrEqual(500);
  });
});
