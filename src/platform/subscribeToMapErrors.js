import { LogManager } from '@maplibre/maplibre-react-native';

const LOAD_ERROR_PATTERN = /Failed to load (tile|source|sprite|glyph)/;
const listeners = new Set();

function handleLog({ message }) {
  if (!LOAD_ERROR_PATTERN.test(message)) return false;
  listeners.forEach((listener) => listener(message));
  return true;
}

/**
 * Calls `listener(message)` when a map fails to load a resource, and returns a function that
 * unsubscribes. MapLibre reports these only in its log, which all maps share.
 */
export function subscribeToMapErrors(listener) {
  LogManager.onLog(handleLog);
  listeners.add(listener);
  return () => listeners.delete(listener);
}
