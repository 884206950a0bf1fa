/** Throws an `AbortError` if the optional `signal` has aborted. */
export function assertNotAborted(signal) {
  if (signal?.aborted) {
    throw Object.assign(new Error('The operation was aborted.'), { name: 'AbortError' });
  }
}
