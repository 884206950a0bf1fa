import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createPersistedStore } from '../app/createPersistedStore';
import { BASEMAPS, DEFAULT_BASEMAP_ID, getBasemap, listOfflineBasemaps } from './basemapCatalogue';
import { createProviderClient } from './services/createProviderClient';
import { createProviderMonitor } from './services/createProviderMonitor';
import { createStyleRepository } from './services/createStyleRepository';
import { TILESETS } from './tilesets';

const preferenceSchema = z.object({
  basemapId: z.enum(BASEMAPS.map(({ id }) => id)).catch(DEFAULT_BASEMAP_ID),
});

async function readStoredStyles(styleRepository) {
  const entries = await Promise.all(
    BASEMAPS.map(async ({ id }) => [id, await styleRepository.readStyle(id)]),
  );
  return Object.fromEntries(entries.filter(([, style]) => style));
}

/** The chosen basemap (`store`), and what can be drawn for it right now (`status`). */
export async function createBasemapsModule({ services, connectivity }) {
  const providerClient = createProviderClient(services);
  const styleRepository = createStyleRepository(services.files, providerClient);
  const store = await createPersistedStore(services.keyValueStorage, 'basemap', preferenceSchema);
  const status = createStore(() => ({
    styles: {},
    storedAreas: [],
    providerStatus: 'unknown',
    hasLoadError: false,
    reloadCount: 0,
  }));
  status.setState({ styles: await readStoredStyles(styleRepository) });
  const monitor = createProviderMonitor(providerClient.probeProvider, applyProviderStatus);
  const isOnline = () => connectivity.store.getState().isOnline;
  const isChosen = (basemapId) => basemapId === store.getState().basemapId;

  async function refreshStyle(basemap, options) {
    const { style, hasChanged } = await styleRepository.refreshStyle(basemap, options);
    const { styles } = status.getState();
    if (hasChanged || !styles[basemap.id]) {
      status.setState({ styles: { ...styles, [basemap.id]: style } });
      // The map reloads with the new style, so an earlier error no longer holds.
      if (isChosen(basemap.id)) status.setState({ hasLoadError: false });
    }
    return style;
  }

  async function loadStyle(basemapId = store.getState().basemapId) {
    if (!isOnline()) return;
    await refreshStyle(getBasemap(basemapId)).catch(() => {
      if (isChosen(basemapId) && !status.getState().styles[basemapId])
        status.setState({ hasLoadError: true });
    });
  }

  function applyProviderStatus(providerStatus) {
    const hasRecovered =
      providerStatus === 'answering' && status.getState().providerStatus === 'failing';
    status.setState({ providerStatus });
    if (hasRecovered) loadStyle();
  }

  function reconnectProvider() {
    monitor.cancelProbe();
    status.setState({ providerStatus: 'unknown', hasLoadError: false });
    if (!isOnline()) return;
    monitor.probeNow();
    loadStyle();
  }

  return {
    store,
    status,
    loadStyle,
    terrainUrlTemplate: providerClient.terrainUrlTemplate,
    setStoredAreas: (storedAreas) => status.setState({ storedAreas }),
    reportLoadError: () => status.setState({ hasLoadError: true }),

    selectBasemap(basemapId) {
      store.setState({ basemapId });
      status.setState({ hasLoadError: false });
      loadStyle();
    },

    /** Called when the view changes: the map requests new tiles, so an old error no longer holds. */
    checkProvider() {
      const { styles, hasLoadError } = status.getState();
      if (hasLoadError && styles[store.getState().basemapId]) {
        status.setState({ hasLoadError: false });
      }
      if (isOnline()) monitor.scheduleProbe();
    },

    retryBasemap() {
      status.setState(({ reloadCount }) => ({ reloadCount: reloadCount + 1 }));
      reconnectProvider();
    },

    /** Stores every offline style of the tileset with its sprite, and describes its tiles. */
    async storeTilesetAssets(tilesetId, options) {
      const [style] = await Promise.all(
        listOfflineBasemaps(tilesetId).map((basemap) => refreshStyle(basemap, options)),
      );
      const [{ tiles, maxzoom = TILESETS[tilesetId].maxZoom }] = Object.values(style.sources);
      return { tileUrlTemplate: tiles[0], maxZoom: maxzoom };
    },

    async hasTilesetAssets(tilesetId) {
      const styles = listOfflineBasemaps(tilesetId).map(({ id }) => styleRepository.readStyle(id));
      return (await Promise.all(styles)).every(Boolean);
    },

    start() {
      reconnectProvider();
      const unsubscribe = connectivity.store.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) reconnectProvider();
      });
      return () => {
        unsubscribe();
        monitor.cancelProbe();
      };
    },
  };
}
