import { startStandInServers } from '../../dev/servers/startStandInServers';
import { createTestServices, restartTestServices } from '../../dev/testing/createTestServices';
import { createConnectivityModule } from '../network/createConnectivityModule';
import { createBasemapsModule } from './createBasemapsModule';

let servers;
beforeAll(async () => {
  servers = await startStandInServers();
}, 120000);
beforeEach(() => servers.reset());
afterAll(() => servers.stop());

async function createModule(services = createTestServices({ config: servers.config })) {
  const connectivity = createConnectivityModule({ services });
  return { services, basemaps: await createBasemapsModule({ services, connectivity }) };
}

test('has both vector styles after a restart once the tileset assets are stored', async () => {
  const { services, basemaps } = await createModule();
  await basemaps.storeTilesetAssets('vector');

  const restarted = await createModule(restartTestServices(services));

  const { styles } = restarted.basemaps.status.getState();
  expect(Object.keys(styles)).toEqual(['topographic', 'default']);
});

test('notices a missing sprite file', async () => {
  const { services, basemaps } = await createModule();
  await basemaps.storeTilesetAssets('vector');

  await services.files.remove('basemaps/default/sprite@2x.png');

  expect(await basemaps.hasTilesetAssets('vector')).toBe(false);
});

test('keeps the stored style when a captive portal answers', async () => {
  const { basemaps } = await createModule();
  await basemaps.storeTilesetAssets('vector');
  servers.mapSource.setFault({ type: 'captivePortal' });

  await expect(basemaps.storeTilesetAssets('vector')).rejects.toThrow('invalid document');

  expect(await basemaps.hasTilesetAssets('vector')).toBe(true);
});

test('remembers the chosen basemap', async () => {
  const { services, basemaps } = await createModule();
  services.network.setConnected(false);
  basemaps.selectBasemap('imagery');

  const restarted = await createModule(restartTestServices(services));

  expect(restarted.basemaps.store.getState().basemapId).toBe('imagery');
});

test('uses the URL and key of the running build in a style that an earlier build stored', async () => {
  const { services, basemaps } = await createModule();
  await basemaps.storeTilesetAssets('vector');
  const config = { mapProviderUrl: 'https://new.test/v1', mapProviderKey: 'new-key' };

  const updated = await createModule(restartTestServices(services, { config }));

  const [source] = Object.values(updated.basemaps.status.getState().styles.default.sources);
  expect(source.tiles).toEqual([expect.stringMatching(/^https:\/\/new\.test\/v1\/.*api=new-key$/)]);
});

test('clears the load error once the style arrives', async () => {
  const { basemaps } = await createModule();
  servers.mapSource.setFault({ type: 'captivePortal' });
  await basemaps.loadStyle();
  servers.reset();

  await basemaps.loadStyle();

  expect(basemaps.status.getState().hasLoadError).toBe(false);
});

test('reports no load error for a basemap that is not the chosen one', async () => {
  const { basemaps } = await createModule();
  servers.mapSource.setFault({ type: 'captivePortal' });

  await basemaps.loadStyle('imagery');

  expect(basemaps.status.getState().hasLoadError).toBe(false);
});
