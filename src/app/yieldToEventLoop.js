/** Resolves in a later task, so touches and renders run between the steps of a long job. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
