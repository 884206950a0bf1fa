import { z } from 'zod';

import { createPersistedStore } from '../app/createPersistedStore';
import { scheduleRefreshes } from '../fileStore/scheduleRefreshes';
import { LAYER_IDS } from './layerDefinitions';
import { createLayerData } from './services/createLayerData';

const DEFAULT_ACCESS_OPACITY = 0.4;

const mapLayerIds = (value) => Object.fromEntries(LAYER_IDS.map((layerId) => [layerId, value]));

const PREFERENCES_SCHEMA = z.object({
  enabled: z.object(mapLayerIds(z.boolean().catch(true))).catch(mapLayerIds(true)),
  accessOpacity: z.number().min(0).max(1).catch(DEFAULT_ACCESS_OPACITY),
  hiddenAccessTypes: z.array(z.string()).catch([]),
});

/** Holds the layer data and the user's choice of what to draw. See docs/layer-data.md. */
export async function createLayersModule({ services, connectivity, map }) {
  const { keyValueStorage } = services;
  const preferences = await createPersistedStore(keyValueStorage, 'layers', PREFERENCES_SCHEMA);
  const layerData = await createLayerData({ services, connectivity, preferences });

  function setLayerEnabled(layerId, isEnabled) {
    preferences.setState(({ enabled }) => ({ enabled: { ...enabled, [layerId]: isEnabled } }));
  }

  /** Undoes every choice that hides access land. */
  function showAllAccessLand() {
    preferences.setState(({ enabled, accessOpacity }) => ({
      enabled: { ...enabled, publicAccess: true },
      accessOpacity: accessOpacity || DEFAULT_ACCESS_OPACITY,
      hiddenAccessTypes: [],
    }));
  }

  function start() {
    const stopRefreshes = scheduleRefreshes({
      connectivity,
      refresh: layerData.synchronize,
      hasFailed: () => layerData.store.getState().fileStoreFault !== null,
    });
    const unsubscribeFromMap = map.store.subscribe(({ viewport }, previous) => {
      if (viewport !== previous.viewport) followViewport(viewport);
    });
    followViewport(map.store.getState().viewport);

    return () => {
      stopRefreshes();
      unsubscribeFromMap();
      layerData.setViewport(null);
      layerData.cancelRequests();
    };
  }

  function followViewport(viewport) {
    if (viewport?.bbox) layerData.setViewport(viewport);
  }

  return { ...layerData, preferences, setLayerEnabled, showAllAccessLand, followViewport, start };
}
