import { createMapSource } from '../fakeMapSource/createMapSource';
import { prepareSampleDistrict } from '../sampleDistrict/prepareSampleDistrict';
import { createFileStore } from './createFileStore';
import { startServer } from './startServer';

/**
 * Starts the stand-in file store and map provider. The store serves `storeDirectory`, by default
 * the sample district. Port 0 selects an ephemeral port.
 */
export async function startStandInServers({
  storeDirectory,
  host = '127.0.0.1',
  fileStorePort = 0,
  mapSourcePort = 0,
} = {}) {
  const district = await prepareSampleDistrict();
  const { getResponse, setFile, readJson, clearOverrides } = createFileStore(
    storeDirectory ?? district.storeDirectory,
  );
  const servers = await Promise.all([
    startServer({ getResponse, host, port: fileStorePort }),
    startServer({ ...createMapSource(district), host, port: mapSourcePort }),
  ]);
  const [fileStore, mapSource] = servers;

  return {
    config: {
      fileStoreUrl: fileStore.url,
      mapProviderUrl: `${mapSource.url}/v1`,
      mapProviderKey: 'sample-key',
    },
    fileStore: { ...fileStore, setFile, readJson },
    mapSource,
    /** Clears the faults, request logs and file overrides. */
    reset() {
      clearOverrides();
      for (const server of servers) {
        server.setFault(null);
        server.clearRequests();
      }
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
    },
  };
}
