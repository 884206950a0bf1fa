import { createBasemapsModule } from '../basemaps/createBasemapsModule';
import { openMigratedDatabase } from '../database/openMigratedDatabase';
import { USER_DATABASE_NAME, USER_MIGRATIONS } from '../database/userMigrations';
import { createElevationModule } from '../elevation/createElevationModule';
import { createHuntFishModule } from '../huntFish/createHuntFishModule';
import { createLayersModule } from '../layers/createLayersModule';
import { createLocationModule } from '../location/createLocationModule';
import { createMapModule } from '../map/createMapModule';
import { createConnectivityModule } from '../network/createConnectivityModule';
import { createNewsModule } from '../news/createNewsModule';
import { createPhotosModule } from '../photos/createPhotosModule';
import { createPinModule } from '../pin/createPinModule';
import { createRegionsModule } from '../regions/createRegionsModule';
import { createRoutesModule } from '../routes/createRoutesModule';
import { createSearchModule } from '../search/createSearchModule';
import { createSettingsModule } from '../settings/createSettingsModule';
import { createWaypointsModule } from '../waypoints/createWaypointsModule';
import { createToastModule } from './createToastModule';

// In creation order: a factory may use the modules above it at once, and those below it later.
const MODULE_FACTORIES = {
  settings: createSettingsModule,
  connectivity: createConnectivityModule,
  toast: createToastModule,
  map: createMapModule,
  basemaps: createBasemapsModule,
  layers: createLayersModule,
  photos: createPhotosModule,
  location: createLocationModule,
  huntFish: createHuntFishModule,
  pin: createPinModule,
  regions: createRegionsModule,
  routes: createRoutesModule,
  waypoints: createWaypointsModule,
  elevation: createElevationModule,
  news: createNewsModule,
  search: createSearchModule,
};

/** Opens stored data and builds every feature module. It makes no request. */
export async function createApp(services) {
  const userDatabase = await openMigratedDatabase(
    services.sqlite,
    USER_DATABASE_NAME,
    USER_MIGRATIONS,
  );
  const app = { services, userDatabase };
  for (const [name, createModule] of Object.entries(MODULE_FACTORIES)) {
    app[name] = await createModule(app);
  }
  return app;
}

/** Starts the background work of every module and returns a function that stops it. */
export function startApp(app) {
  const stopFunctions = Object.keys(MODULE_FACTORIES).map((name) => app[name].start?.());
  return () => stopFunctions.forEach((stopModule) => stopModule?.());
}
