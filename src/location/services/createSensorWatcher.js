/**
 * Runs the position and heading sensors of the `location` service between `start` and `stop`.
 * Both calls are idempotent, and `stop` also cancels a subscription that is still being set up.
 */
export function createSensorWatcher(locationService, { onFix, onHeading, onError }) {
  let activeSession = null;

  async function subscribe(session, watchSensor) {
    const stopSensor = await watchSensor();
    if (session === activeSession) session.stopFunctions.push(stopSensor);
    else stopSensor();
  }

  function start() {
    if (activeSession) return;
    const session = { stopFunctions: [] };
    activeSession = session;
    const whileActive = (listener) => (value) => {
      if (session === activeSession) listener(value);
    };
    subscribe(session, () =>
      locationService.watchPosition(whileActive(onFix), whileActive(onError)),
    ).catch(whileActive(onError));
    // A phone without a compass still shows its position.
    subscribe(session, () => locationService.watchHeading(whileActive(onHeading))).catch(() =>
      onHeading(null),
    );
  }

  function stop() {
    activeSession?.stopFunctions.forEach((stopSensor) => stopSensor());
    activeSession = null;
  }

  return { start, stop };
}
