import { startStandInServers } from '../../dev/servers/startStandInServers';

/**
 * Starts the stand-in servers. `STORE_DIRECTORY` replaces the sample district, and `PROVIDER_URL`
 * (with `PROVIDER_KEY`) replaces the stand-in map provider.
 */
export async function startServers() {
  const servers = await startStandInServers({ storeDirectory: process.env.STORE_DIRECTORY });
  const config = {
    ...servers.config,
    mapProviderUrl: process.env.PROVIDER_URL ?? servers.config.mapProviderUrl,
    mapProviderKey: process.env.PROVIDER_KEY ?? servers.config.mapProviderKey,
  };
  return { ...servers, config };
}
