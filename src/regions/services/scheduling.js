import { assertNotAborted } from '../../app/assertNotAborted';
import { yieldToEventLoop } from '../../app/yieldToEventLoop';

const TIME_SLICE_MS = 8;

/** Resolves after `durationMs`, or rejects as soon as `signal` aborts. */
export async function waitForDuration(durationMs, signal) {
  assertNotAborted(signal);
  await new Promise((resolve) => {
    const finishWait = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWait);
      resolve();
    };
    const timer = setTimeout(finishWait, durationMs);
    signal?.addEventListener('abort', finishWait);
  });
  assertNotAborted(signal);
}

/**
 * Returns an async function to await in a loop of file calls. Those calls block the JavaScript
 * thread on a phone, so it yields to rendering once per time slice. It rejects once `signal` aborts.
 */
export function createTimeSlicer(signal) {
  let sliceStart = Date.now();
  return async function yieldIfDue() {
    assertNotAborted(signal);
    if (Date.now() - sliceStart < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStart = Date.now();
  };
}
