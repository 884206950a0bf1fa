import { startStandInServers } from '../../dev/servers/startStandInServers';

/**
 * Starts the stand-in servers. `STORE_DIRECTORY` replaces the sample district, and `PROVIDER_URL`
 * (with `PROVIDER_KEY`) replaces the stand-in map provider.
 */
export async function startServers() {
  const { STORE_DIRECTORY, PROVIDER_URL, PROVIDER_KEY } = process.env;
  const servers = await startStandInServers({ storeDirectory: STORE_DIRECTORY });
  const config = {
    ...servers.config,
    mapProviderUrl: PROVIDER_URL ?? servers.config.mapProviderUrl,
    mapProviderKey: PROVIDER_KEY ?? servers.config.mapProviderKey,
  };
  return { ...servers, config };
}
