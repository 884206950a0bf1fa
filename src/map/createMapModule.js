import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createPersistedStore } from '../app/createPersistedStore';
import { findPressCandidates } from './services/findPressCandidates';
import { createViewport } from './services/getCameraForTarget';

const NEW_ZEALAND_CAMERA = { center: [172.6, -40.6], zoom: 4.1 };
const SIZE_BEFORE_LAYOUT = { width: 390, height: 750 };

const lastViewSchema = z.object({
  camera: z
    .object({
      center: z.tuple([z.number().min(-360).max(360), z.number().min(-85).max(85)]),
      zoom: z.number().min(0).max(22),
    })
    .catch(NEW_ZEALAND_CAMERA),
});

const IDLE_INTERFACE = {
  sheet: null,
  tool: null,
  cameraTarget: null,
  isPanLocked: false,
  isScreenshotRequested: false,
};

function createInterfaceActions(store) {
  let sheetCount = 0;
  const requestCamera = (cameraTarget) =>
    store.setState((state) => ({ cameraTarget, cameraRequestCount: state.cameraRequestCount + 1 }));
  return {
    openSheet(type, params = {}) {
      sheetCount += 1;
      store.setState({
        sheet: { type, params, key: sheetCount },
        tool: null,
        isScreenshotRequested: false,
      });
    },
    closeSheet: () => store.setState({ sheet: null, cameraTarget: null }),
    setTool: (tool) => store.setState({ ...IDLE_INTERFACE, tool }),
    setPanLocked: (isPanLocked) => store.setState({ isPanLocked }),
    showPoint: (coordinates, zoom) => requestCamera({ coordinates, zoom }),
    showBounds: (bbox) => requestCamera({ bbox }),
    /** Like `showPoint`, but leaves `cameraRequestCount`, whose change ends follow mode, alone. */
    followPoint: (coordinates, zoom) => store.setState({ cameraTarget: { coordinates, zoom } }),
    requestScreenshot: () => store.setState({ ...IDLE_INTERFACE, isScreenshotRequested: true }),
    resetInterface: () => store.setState(IDLE_INTERFACE),
  };
}

function createViewportHandlers(store, lastView) {
  const moveListeners = new Set();
  let isUserPanning = false;
  return {
    subscribeToMove(listener) {
      moveListeners.add(listener);
      return () => moveListeners.delete(listener);
    },
    handleViewportMove(viewport) {
      if (viewport.isUserGesture && !isUserPanning) {
        isUserPanning = true;
        store.setState((state) => ({ userPanCount: state.userPanCount + 1, cameraTarget: null }));
      }
      moveListeners.forEach((listener) => listener(viewport));
    },
    handleViewportChange({ center, zoom, bbox }) {
      isUserPanning = false;
      store.setState({ viewport: { center, zoom, bbox } });
      lastView.setState({ camera: { center, zoom } });
    },
    /** Sets where the next map to mount opens. */
    resetViewport() {
      lastView.resetState();
      store.setState({ viewport: createViewport(NEW_ZEALAND_CAMERA, SIZE_BEFORE_LAYOUT) });
    },
  };
}

/** The state of the map screen: its viewport, open sheet and active tool, and how taps resolve. */
export async function createMapModule(app) {
  const lastView = await createPersistedStore(
    app.services.keyValueStorage,
    'lastView',
    lastViewSchema,
  );
  const store = createStore(() => ({
    ...IDLE_INTERFACE,
    viewport: createViewport(lastView.getState().camera, SIZE_BEFORE_LAYOUT),
    size: SIZE_BEFORE_LAYOUT,
    sheetHeight: 0,
    noticesHeight: 0,
    isReady: false,
    isVisible: false,
    userPanCount: 0,
    cameraRequestCount: 0,
    pressOverride: null,
    panGesture: null,
  }));
  const actions = createInterfaceActions(store);
  const pressTargets = new Set();
  let view = null;

  const keepPointVisible = (coordinates) =>
    store.setState({ cameraTarget: { coordinates, isOnlyIfHidden: true } });

  async function handlePress(event) {
    const { pressOverride } = store.getState();
    if (pressOverride) {
      store.setState({ cameraTarget: null });
      pressOverride(event);
      return;
    }
    const candidates = await findPressCandidates(view, [...pressTargets], event);
    if (candidates.length === 0) {
      actions.closeSheet();
      return;
    }
    keepPointVisible(event.coordinates);
    if (candidates.length === 1) candidates[0].open();
    else actions.openSheet('chooser', { candidates });
  }

  function handleLongPress({ coordinates }) {
    if (store.getState().tool) return;
    keepPointVisible(coordinates);
    app.pin.dropPin(coordinates);
  }

  return {
    store,
    ...actions,
    ...createViewportHandlers(store, lastView),
    handlePress,
    handleLongPress,
    setReady: (isReady) => store.setState({ isReady }),
    getView: () => view,
    setView(nextView) {
      view = nextView;
    },
    addPressTarget(pressTarget) {
      pressTargets.add(pressTarget);
      return () => pressTargets.delete(pressTarget);
    },
  };
}
