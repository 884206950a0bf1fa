// npm run dev -- [--store-directory DIRECTORY] [--provider-url URL] [--provider-key KEY]
import { BUNDLER_PORT, runDevelopmentServers } from './servers/runDevelopmentServers';

runDevelopmentServers({
  projectDirectory: __dirname,
  expoArguments: ['--localhost'],
  formatInstructions: () => `Preview:      http://localhost:${BUNDLER_PORT}`,
});
