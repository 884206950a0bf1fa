const SLOW_ANSWER_MS = 1500;
const PROBE_INTERVAL_MS = 3000;

/**
 * Tracks whether the provider answers, and reports it through `onStatus`: `answering`, `slow`
 * (a probe has waited 1.5 s) or `failing`. A phone that claims to be online is not evidence.
 */
export function createProviderMonitor(probeProvider, onStatus) {
  let lastProbeAt = -Infinity;
  let currentProbe = null;
  let scheduledTimer = null;

  function cancelProbe() {
    clearTimeout(scheduledTimer);
    clearTimeout(currentProbe?.slowTimer);
    currentProbe = null;
  }

  async function probeNow() {
    cancelProbe();
    const probe = { slowTimer: setTimeout(() => onStatus('slow'), SLOW_ANSWER_MS) };
    currentProbe = probe;
    lastProbeAt = Date.now();
    const status = await probeProvider().then(
      () => 'answering',
      () => 'failing',
    );
    if (currentProbe !== probe) return;
    cancelProbe();
    onStatus(status);
  }

  /** Probes as soon as `PROBE_INTERVAL_MS` has passed since the last probe. */
  function scheduleProbe() {
    if (currentProbe) return;
    clearTimeout(scheduledTimer);
    scheduledTimer = setTimeout(
      probeNow,
      Math.max(0, lastProbeAt + PROBE_INTERVAL_MS - Date.now()),
    );
  }

  return { probeNow, scheduleProbe, cancelProbe };
}
