const PENDING_STATES = ['queued', 'downloading', 'updating'];

/** Returns whether the queue has work to do for `region`. */
export function isPending(region) {
  return PENDING_STATES.includes(region.state);
}

/** Returns whether `region` works offline. It does during an update, and after a failed one. */
export function isUsable(region) {
  return region.completedAt !== null && !region.hasMissingFiles;
}

/** Returns whether the manifest's `layers` (by id) have a newer version than `region` holds. */
export function isStale(region, layers) {
  return Object.values(layers).some(
    (layer) => layer.version > (region.layerVersions[layer.id] ?? 0),
  );
}
