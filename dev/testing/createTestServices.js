import { runInThisContext } from 'node:vm';

import { createMemoryFiles } from '../standIns/createMemoryFiles';
import { createMemorySqlite } from '../standIns/createMemorySqlite';
import { createRecordingDevice } from '../standIns/createRecordingDevice';
import { createSimulatedLocation } from '../standIns/createSimulatedLocation';
import { createSwitchableNetwork } from '../standIns/createSwitchableNetwork';
import { createFakeMap } from './createFakeMap';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const DEFAULT_CONFIG = {
  fileStoreUrl: 'https://files.test',
  mapProviderUrl: 'https://maps.test/v1',
  mapProviderKey: 'test-key',
};

// jest-expo replaces the sandbox's `fetch` with a stub; the main context still has Node's.
const nodeFetch = runInThisContext('fetch');

async function fetchFromLoopback(url, init) {
  const { hostname } = new URL(url);
  if (!LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new TypeError(`Tests may fetch only from loopback; got host "${hostname}".`);
  }
  return nodeFetch(url, init);
}

function createMemoryKeyValueStorage(entries = new Map()) {
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

/**
 * Builds the app's services for Jest and for Node benchmarks. `overrides` replaces whole services,
 * except that `config` is merged and `fetch` stays behind the `network.setConnected` switch.
 * `requestedUrls` lists every request that passed the switch.
 */
export function createTestServices(overrides = {}) {
  const { config, fetch: sendRequest = fetchFromLoopback, ...otherOverrides } = overrides;
  const requestedUrls = [];
  const { network, fetch } = createSwitchableNetwork((url, init) => {
    requestedUrls.push(url);
    return sendRequest(url, init);
  });
  return {
    config: { ...DEFAULT_CONFIG, ...config },
    fetch,
    network,
    files: createMemoryFiles('files'),
    temporaryFiles: createMemoryFiles('cache'),
    sqlite: createMemorySqlite(),
    keyValueStorage: createMemoryKeyValueStorage(),
    location: createSimulatedLocation(),
    device: createRecordingDevice(),
    map: createFakeMap(),
    requestedUrls,
    sendRequest,
    ...otherOverrides,
  };
}

/**
 * Returns the services of the next launch: a copy of the files, committed rows, settings,
 * permissions and network state of `services`. Later writes to `services` do not reach the copy.
 */
export function restartTestServices(services, overrides = {}) {
  const nextServices = createTestServices({
    config: services.config,
    fetch: services.sendRequest,
    files: createMemoryFiles('files', new Map(services.files.entries)),
    sqlite: createMemorySqlite(services.sqlite.exportFiles()),
    keyValueStorage: createMemoryKeyValueStorage(new Map(services.keyValueStorage.entries)),
    location: createSimulatedLocation(services.location.state),
    ...overrides,
  });
  nextServices.network.setConnected(services.network.getIsConnected());
  return nextServices;
}
