import { AppState } from 'react-native';
import { z } from 'zod';

import { createPersistedStore } from '../app/createPersistedStore';
import { createRegionEngine } from './services/createRegionEngine';
import { isUsable } from './services/regionStates';
import { getMaxTileZoom } from './services/regionTiles';

const VERIFICATION_DELAY_MS = 2000;

const preferencesSchema = z.object({ areOutlinesVisible: z.boolean().catch(false) });

/** A region with missing files would leave holes, so it is drawn only when nothing else can be. */
function listStoredAreas(regions, isOnline) {
  return regions
    .filter((region) => (isOnline ? isUsable(region) : region.completedAt !== null))
    .map((region) => ({
      bbox: region.bbox,
      minZoom: region.minZoom,
      maxZoom: getMaxTileZoom(region),
      tilesetId: region.tilesetId,
    }));
}

/** Connects the region engine to the network state, the app's lifecycle and the basemap. */
export async function createRegionsModule(app) {
  const engine = await createRegionEngine(app);
  const preferences = await createPersistedStore(
    app.services.keyValueStorage,
    'regions',
    preferencesSchema,
  );
  const getIsOnline = () => app.connectivity.store.getState().isOnline;
  let publishedAreasJson = null;

  function publishStoredAreas() {
    const areas = listStoredAreas(engine.store.getState().regions, getIsOnline());
    if (JSON.stringify(areas) === publishedAreasJson) return;
    publishedAreasJson = JSON.stringify(areas);
    app.basemaps.setStoredAreas(areas);
  }

  // The system suspends a background app, and its requests would time out and use up the retries.
  function applyDownloadConditions(appState = AppState.currentState) {
    engine.setDownloadsEnabled(getIsOnline() && appState !== 'background');
  }

  function start() {
    const controller = new AbortController();
    const warnUnlessStopped = (error) => {
      if (!controller.signal.aborted) console.warn(`Region maintenance failed: ${error.message}`);
    };
    const appStateSubscription = AppState.addEventListener('change', applyDownloadConditions);
    const unsubscribeFromConnectivity = app.connectivity.store.subscribe(() => {
      publishStoredAreas();
      applyDownloadConditions();
    });
    // The layer cache rebuilds itself when it is corrupt, which drops every region's data.
    let verificationTimer;
    const unsubscribeFromLayers = app.layers.store.subscribe((state, previousState) => {
      if (state.dataRevision === previousState.dataRevision) return;
      clearTimeout(verificationTimer);
      verificationTimer = setTimeout(
        () => engine.verifyLayerData().catch(warnUnlessStopped),
        VERIFICATION_DELAY_MS,
      );
    });
    engine.purgeDeletedRegions().catch(warnUnlessStopped);
    engine.verifyRegions(controller.signal).catch(warnUnlessStopped);
    applyDownloadConditions();

    return () => {
      controller.abort();
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
      unsubscribeFromLayers();
      clearTimeout(verificationTimer);
      engine.setDownloadsEnabled(false);
    };
  }

  // Before the first render, so that the map starts on stored tiles.
  publishStoredAreas();
  engine.store.subscribe(publishStoredAreas);
  return { ...engine, preferences, start };
}
