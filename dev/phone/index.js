import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import App from '../../src/App';
import { createNativeServices } from '../../src/platform/createNativeServices';
import { readConfig } from '../../src/platform/readConfig';
import { seedInitialCamera } from '../seedInitialCamera';

// `npm run dev:phone` puts the stand-in servers' addresses in the environment.
const services = createNativeServices(readConfig());
const cameraSeeded = seedInitialCamera(services.keyValueStorage);

function SeededApp() {
  use(cameraSeeded);
  return <App services={services} />;
}

registerRootComponent(() => (
  <Suspense>
    <SeededApp />
  </Suspense>
));
