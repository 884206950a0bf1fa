import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startStandInServers } from './startStandInServers';

export const BUNDLER_PORT = 8081;
// Fixed, because the app's stored layer data holds photo URLs on the file store's origin.
export const FILE_STORE_PORT = 8082;
export const MAP_SOURCE_PORT = 8083;

const OPTIONS = {
  'store-directory': { type: 'string' },
  'provider-url': { type: 'string' },
  'provider-key': { type: 'string' },
};
// Stops Expo's CLI from contacting the internet and from announcing itself over mDNS.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function createAppEnvironment(config, options) {
  return {
    EXPO_PUBLIC_FILE_STORE_URL: config.fileStoreUrl,
    EXPO_PUBLIC_MAP_PROVIDER_URL: options['provider-url'] ?? config.mapProviderUrl,
    EXPO_PUBLIC_MAP_PROVIDER_KEY: options['provider-key'] ?? config.mapProviderKey,
    // Tells the dev entries not to open on the sample district.
    EXPO_PUBLIC_HAS_CUSTOM_STORE: String(Boolean(options['store-directory'])),
  };
}

async function runBundler(projectDirectory, expoArguments, environment) {
  const bundler = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', BUNDLER_PORT, ...expoArguments],
    {
      cwd: projectDirectory,
      stdio: 'inherit',
      env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => bundler.kill(signal));
  const [exitCode] = await once(bundler, 'exit');
  return exitCode ?? 0;
}

async function runServers({ projectDirectory, expoArguments, extraOptions, formatInstructions }) {
  const { values: options } = parseArgs({ options: { ...OPTIONS, ...extraOptions } });
  console.log('Preparing the sample district…');
  const servers = await startStandInServers({
    storeDirectory: options['store-directory'] && path.resolve(options['store-directory']),
    host: options.host,
    fileStorePort: FILE_STORE_PORT,
    mapSourcePort: MAP_SOURCE_PORT,
  });
  const environment = createAppEnvironment(servers.config, options);
  console.log(`File store:   ${environment.EXPO_PUBLIC_FILE_STORE_URL}`);
  console.log(`Map provider: ${environment.EXPO_PUBLIC_MAP_PROVIDER_URL}`);
  console.log(`${formatInstructions(options)}\n`);
  return runBundler(projectDirectory, expoArguments, environment);
}

/**
 * Runs the stand-in servers and Expo's bundler for `projectDirectory`, then exits with the
 * bundler's exit code. `extraOptions` adds command-line options, in the format of `parseArgs`.
 */
export async function runDevelopmentServers(settings) {
  try {
    process.exit(await runServers(settings));
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
