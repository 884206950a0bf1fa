export const DEFAULT_WAYPOINT_ICON = 'flag';

/**
 * The icons of a waypoint. `gpxSymbol` is the Garmin symbol name that an export writes, and
 * `symbolPattern` matches the symbol names of other apps that an import maps to the icon.
 */
export const WAYPOINT_ICONS = [
  { id: 'flag', gpxSymbol: 'Flag, Blue', symbolPattern: /flag/i },
  { id: 'tent', gpxSymbol: 'Campground', symbolPattern: /camp|tent|lodg|hut/i },
  { id: 'car', gpxSymbol: 'Parking Area', symbolPattern: /parking|\bcar\b|truck/i },
  { id: 'water', gpxSymbol: 'Drinking Water', symbolPattern: /water|spring/i },
  { id: 'paw', gpxSymbol: 'Animal Tracks', symbolPattern: /animal|game|hunt/i },
  { id: 'fish', gpxSymbol: 'Fishing Area', symbolPattern: /fish/i },
  { id: 'binoculars', gpxSymbol: 'Scenic Area', symbolPattern: /scenic|view/i },
  { id: 'alert', gpxSymbol: 'Danger Area', symbolPattern: /danger|hazard|skull/i },
];

export function getWaypointIcon(iconId) {
  return WAYPOINT_ICONS.find(({ id }) => id === iconId);
}

/** Returns the id of the marker style and image that draw the icon. */
export function getWaypointMarkerId(iconId) {
  return `waypoint-${iconId}`;
}

/** Returns the id of the icon closest to a GPX `symbol`, or the default icon's. */
export function findIconIdBySymbol(symbol) {
  const icon = WAYPOINT_ICONS.find(({ symbolPattern }) => symbolPattern.test(symbol));
  return icon?.id ?? DEFAULT_WAYPOINT_ICON;
}
