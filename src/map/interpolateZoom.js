/** Returns the map expression that is linear between `stops`, each a `[zoom, value]` pair. */
export function interpolateZoom(...stops) {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}
