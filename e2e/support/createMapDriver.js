const IDLE_OPTIONS = { pollCount: 10, pollIntervalMs: 50, timeoutMs: 60000 };
const LONG_PRESS_MS = 800;

// Runs in the page. It counts polls, not time, because a long task on the main thread is not idle.
async function waitForIdleMap({ pollCount, pollIntervalMs, timeoutMs }) {
  const { activity, map: mapService } = window.preview;
  const deadline = Date.now() + timeoutMs;
  let idlePollCount = 0;
  while (idlePollCount < pollCount) {
    if (Date.now() > deadline) throw new Error(`The map was not idle within ${timeoutMs} ms.`);
    const startedAt = Date.now();
    await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    const map = mapService.getInstance();
    const isIdle = map?.loaded() && !map.isMoving() && activity.getLastActiveAt() < startedAt;
    idlePollCount = isIdle ? idlePollCount + 1 : 0;
  }
}

// Runs in the page.
function queryRenderedFeatures(layerPattern) {
  const map = window.preview.map.getInstance();
  const isMatch = (id) =>
    layerPattern instanceof RegExp ? layerPattern.test(id) : id === layerPattern;
  const layers = map?.getLayersOrder().filter(isMatch) ?? [];
  if (layers.length === 0) return [];
  return map.queryRenderedFeatures({ layers }).map((feature) => ({
    layerId: feature.layer.id,
    sourceId: feature.source,
    geometryType: feature.geometry.type,
    properties: { ...feature.properties },
  }));
}

/** Drives and inspects the map that is on screen. Positions are `[longitude, latitude]`. */
export function createMapDriver(page) {
  const waitForIdle = () => page.evaluate(waitForIdleMap, IDLE_OPTIONS);

  const getPagePoint = (coordinates) =>
    page.evaluate((position) => {
      const map = window.preview.map.getInstance();
      const { left, top } = map.getContainer().getBoundingClientRect();
      const { x, y } = map.project(position);
      return [left + x, top + y];
    }, coordinates);

  async function dragPoint(startPoint, endPoint) {
    await page.mouse.move(...startPoint);
    await page.mouse.down();
    await page.mouse.move(...endPoint, { steps: 8 });
    await page.mouse.up();
  }

  return {
    waitForIdle,
    getPagePoint,
    dragPoint,
    /** Moves the camera as a pan by the user would, and waits until the map is idle. */
    async moveCamera(camera) {
      await page.evaluate((options) => {
        window.preview.map.getInstance().jumpTo(options, { originalEvent: new Event('pan') });
      }, camera);
      await waitForIdle();
    },
    getCamera: () =>
      page.evaluate(() => {
        const map = window.preview.map.getInstance();
        return { center: map.getCenter().toArray(), zoom: map.getZoom() };
      }),
    tap: async (coordinates) => page.mouse.click(...(await getPagePoint(coordinates))),
    longPress: async (coordinates) =>
      page.mouse.click(...(await getPagePoint(coordinates)), { delay: LONG_PRESS_MS }),
    drag: async (start, end) => dragPoint(await getPagePoint(start), await getPagePoint(end)),
    /** Returns the drawn features of the layers whose id equals or matches `layerPattern`. */
    getRenderedFeatures: (layerPattern) => page.evaluate(queryRenderedFeatures, layerPattern),
    getStyle: () => page.evaluate(() => window.preview.map.getInstance().getStyle()),
    getPaintProperty: (layerId, name) =>
      page.evaluate(
        (args) => window.preview.map.getInstance()?.getPaintProperty(...args),
        [layerId, name],
      ),
  };
}
