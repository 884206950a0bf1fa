const WAIT_TIMEOUT_MS = 20000;

/** Polls `isDone()` until it is true. Rejects after `WAIT_TIMEOUT_MS`. */
export async function waitUntil(isDone) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!isDone()) {
    if (Date.now() > deadline) throw new Error(`${isDone} was false for ${WAIT_TIMEOUT_MS} ms.`);
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
}
