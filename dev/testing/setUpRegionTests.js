import { startStandInServers } from '../servers/startStandInServers';
import { createRegionFixture } from './createRegionFixture';

const ANY_TILE_NAME = String.raw`\d+/\d+/\d+\.\w+`;

/**
 * Gives each test of the calling file a new region fixture, on one `fakeMapSource` server.
 * Returns an object that holds the current fixture's members, `mapSource` and the helpers below.
 */
export function setUpRegionTests() {
  let servers;
  let fixture;
  let testCount = 0;

  // Each test has its own key, so a late request of the previous test matches no pattern.
  const getProviderKey = () => `key-${testCount}`;
  const createTilePattern = (tileName) => new RegExp(`/(${tileName})\\?api=${getProviderKey()}$`);

  const context = {
    get app() {
      return fixture.app;
    },
    /** Applies `fault` to the tile `tileName`, such as "1/1/1.pbf", or else to every tile. */
    setTileFault: (fault, tileName = ANY_TILE_NAME) =>
      servers.mapSource.setFault({ ...fault, urlPattern: createTilePattern(tileName) }),
    /** Returns the stored path of each vector tile that has been requested. */
    listRequestedTilePaths: () =>
      servers.mapSource.requests
        .map(({ url }) => url.match(createTilePattern(ANY_TILE_NAME)))
        .filter(Boolean)
        .map(([, tileName]) => `tiles/vector/${tileName}`),
  };

  beforeAll(async () => {
    servers = await startStandInServers();
  }, 120000);
  beforeEach(async () => {
    testCount += 1;
    servers.reset();
    fixture = await createRegionFixture({ ...servers.config, mapProviderKey: getProviderKey() });
    const { app, ...members } = fixture;
    Object.assign(context, members, { mapSource: servers.mapSource });
  });
  afterEach(() => fixture.stopApp());
  afterAll(() => servers.stop());
  return context;
}
