import { LogManager } from '@maplibre/maplibre-react-native';

const LOAD_ERROR_PATTERN = /Failed to load (tile|source|sprite|glyph)/;
const SOURCE_ID_PATTERN = /\bsource (.+?): /;
const listeners = new Set();

function handleLog({ message }) {
  if (!LOAD_ERROR_PATTERN.test(message)) return false;
  const sourceId = message.match(SOURCE_ID_PATTERN)?.[1] ?? null;
  listeners.forEach((listener) => listener({ sourceId }));
  return true;
}

/**
 * Calls `listener({ sourceId })` when a map fails to load a resource, and returns a function that
 * unsubscribes. `sourceId` is `null` for a sprite or glyph. MapLibre reports these failures only in
 * its log, which all maps share.
 */
export function subscribeToMapErrors(listener) {
  LogManager.onLog(handleLog);
  listeners.add(listener);
  return () => listeners.delete(listener);
}
