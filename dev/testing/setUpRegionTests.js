import { startStandInServers } from '../servers/startStandInServers';
import { createRegionFixture, TILE_URL_PATTERN } from './createRegionFixture';

/**
 * Gives each test of the calling file a new region fixture, on one `fakeMapSource` server.
 * Returns an object that holds the current fixture's members, `mapSource` and the helpers below.
 */
export function setUpRegionTests() {
  let servers;
  let fixture;
  const context = {
    get app() {
      return fixture.app;
    },
    setTileFault: (fault) => servers.mapSource.setFault({ urlPattern: TILE_URL_PATTERN, ...fault }),
    /** Returns the stored path of each vector tile that has been requested. */
    listRequestedTilePaths: () =>
      servers.mapSource.requests
        .map(({ url }) => url.match(TILE_URL_PATTERN))
        .filter(Boolean)
        .map(([, tileName]) => `tiles/vector/${tileName}`),
  };

  beforeAll(async () => {
    servers = await startStandInServers();
  }, 120000);
  beforeEach(async () => {
    servers.reset();
    fixture = await createRegionFixture({ mapProviderUrl: servers.config.mapProviderUrl });
    const { app, ...members } = fixture;
    Object.assign(context, members, { mapSource: servers.mapSource });
  });
  afterEach(() => fixture.stopApp());
  afterAll(() => servers.stop());
  return context;
}
