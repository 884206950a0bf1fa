// npm run dev:phone -- [--host ADDRESS], and the options of `npm run dev`.
// ADDRESS is this computer's IPv4 address on the phone's network.
import path from 'node:path';
import {
  BUNDLER_PORT,
  FILE_STORE_PORT,
  MAP_SOURCE_PORT,
  runDevelopmentServers,
} from './servers/runDevelopmentServers';

function formatInstructions({ host }) {
  if (host) return `Open http://${host}:${BUNDLER_PORT} in the development build.`;
  const ports = [BUNDLER_PORT, FILE_STORE_PORT, MAP_SOURCE_PORT];
  return [
    `Open http://127.0.0.1:${BUNDLER_PORT} in the development build. On Android, first run:`,
    ...ports.map((port) => `  adb reverse tcp:${port} tcp:${port}`),
    'For a phone on Wi-Fi, pass --host with the address of this computer.',
  ].join('\n');
}

runDevelopmentServers({
  projectDirectory: path.join(__dirname, 'phone'),
  expoArguments: ['--dev-client'],
  extraOptions: { host: { type: 'string' } },
  formatInstructions,
});
