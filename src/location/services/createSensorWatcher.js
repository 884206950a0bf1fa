/**
 * Runs the position and heading sensors of the `location` service between `start` and `stop`.
 * Both calls are idempotent, and `stop` also cancels a subscription that is still being set up.
 */
export function createSensorWatcher(locationService, { onFix, onHeading, onError }) {
  let activeWatch = null;

  async function subscribe(watch, watchSensor) {
    const stopSensor = await watchSensor();
    if (watch === activeWatch) watch.stopFunctions.push(stopSensor);
    else stopSensor();
  }

  function start() {
    if (activeWatch) return;
    const watch = { stopFunctions: [] };
    activeWatch = watch;
    const guardListener = (listener) => (value) => {
      if (watch === activeWatch) listener(value);
    };
    subscribe(watch, () =>
      locationService.watchPosition(guardListener(onFix), guardListener(onError)),
    ).catch(guardListener(onError));
    // A phone without a compass still shows its position.
    subscribe(watch, () => locationService.watchHeading(guardListener(onHeading))).catch(() =>
      onHeading(null),
    );
  }

  function stop() {
    activeWatch?.stopFunctions.forEach((stopSensor) => stopSensor());
    activeWatch = null;
  }

  return { start, stop };
}
