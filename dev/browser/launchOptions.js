/** Safe-area insets of the simulated phone, in points. */
export const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/**
 * Returns the URL query that starts the preview with `options`, all optional: `config` (server
 * addresses), `camera`, `isConnected`, `location` (simulated state) and `hasInsets`.
 */
export function formatLaunchQuery(options) {
  return `?${new URLSearchParams({ launch: JSON.stringify(options) })}`;
}

export function parseLaunchQuery(query) {
  return JSON.parse(new URLSearchParams(query).get('launch')) ?? {};
}
