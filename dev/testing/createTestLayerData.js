import { createStore } from 'zustand/vanilla';

import { LAYER_IDS } from '../../src/layers/layerDefinitions';
import { createLayerData } from '../../src/layers/services/createLayerData';
import { waitUntil } from './waitUntil';

/** Builds the layer data services on test `services`, with every layer switched on. */
export async function createTestLayerData(services, cacheOptions) {
  const connectivity = { store: createStore(() => ({ isOnline: true })) };
  const enabled = Object.fromEntries(LAYER_IDS.map((layerId) => [layerId, true]));
  const preferences = createStore(() => ({ enabled }));
  const layers = await createLayerData({ services, connectivity, preferences, cacheOptions });

  function setOnline(isOnline) {
    services.network.setConnected(isOnline);
    connectivity.store.setState({ isOnline });
  }

  /** Returns the features that the map would draw for one source. */
  function readDrawnFeatures(sourceKey) {
    const data = layers.sourceStore.getState()[sourceKey] ?? { features: [] };
    return (typeof data === 'string' ? JSON.parse(services.files.readUriText(data)) : data)
      .features;
  }

  /** Shows `viewport` and resolves once no layer is loading. */
  async function showViewport(viewport) {
    await layers.setViewport(viewport);
    await waitUntil(() => !Object.values(layers.viewStatusStore.getState()).includes('loading'));
  }

  return { ...layers, services, preferences, setOnline, readDrawnFeatures, showViewport };
}
