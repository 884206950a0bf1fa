export function useOpenScreenshotEditor() {
  return () => {};
}
