/** The side of a badge image in points, including the margin that holds its shadow. */
export const BADGE_IMAGE_SIZE = 48;

/** The `icon-size` of a badge on the map. Images are larger, so a selected badge stays sharp. */
export const BADGE_ICON_SIZE = 0.72;

export const HUNT_FISH_COLOR = '#B8470B';
export const HUNTING_COLOR = '#7A1F3D';
const HUT_COLOR = '#7A4B1F';
const WATER_COLOR = '#0B7BA6';
const SPOT_COLOR = '#5B3FB5';
const WAYPOINT_COLOR = '#1F2A44';
const CLOSED_COLOR = '#6B7280';

/**
 * The round badges by marker id. `glyph` is a MaterialCommunityIcons name. `secondHalf` splits the
 * badge in two, and `isClosed` adds a no-entry sign. After a change, run
 * `npm run generate:markers`.
 */
export const MARKER_STYLES = {
  hunting: { label: 'Hunting', color: HUNTING_COLOR, glyph: 'target' },
  fishing: { label: 'Fishing', color: HUNT_FISH_COLOR, glyph: 'fish' },
  both: {
    label: 'Hunting and fishing',
    color: HUNTING_COLOR,
    glyph: 'target',
    secondHalf: { color: HUNT_FISH_COLOR, glyph: 'fish' },
  },
  hut: { label: 'Hut', color: HUT_COLOR, glyph: 'home-variant' },
  campsite: { label: 'Campsite', color: '#2F5D34', glyph: 'tent' },
  'hut-closed': { label: 'Closed hut', color: CLOSED_COLOR, glyph: 'home-variant', isClosed: true },
  'campsite-closed': {
    label: 'Closed campsite',
    color: CLOSED_COLOR,
    glyph: 'tent',
    isClosed: true,
  },
  river: { label: 'River access', color: WATER_COLOR, glyph: 'waves' },
  lake: { label: 'Lake access', color: WATER_COLOR, glyph: 'kayaking' },
  coast: { label: 'Coastal access', color: WATER_COLOR, glyph: 'beach' },
  picnic: { label: 'Picnic area', color: SPOT_COLOR, glyph: 'table-picnic' },
  swimming: { label: 'Swimming', color: SPOT_COLOR, glyph: 'swim' },
  viewpoint: { label: 'Viewpoint', color: SPOT_COLOR, glyph: 'binoculars' },
  boatRamp: { label: 'Boat ramp', color: SPOT_COLOR, glyph: 'sail-boat' },
  climbing: { label: 'Climbing', color: SPOT_COLOR, glyph: 'carabiner' },
  mountainBiking: { label: 'Mountain biking', color: SPOT_COLOR, glyph: 'bike' },
  other: { label: 'Other spot', color: SPOT_COLOR, glyph: 'star-four-points' },
  'waypoint-flag': { label: 'Flag', color: WAYPOINT_COLOR, glyph: 'flag' },
  'waypoint-tent': { label: 'Camp', color: WAYPOINT_COLOR, glyph: 'tent' },
  'waypoint-car': { label: 'Car', color: WAYPOINT_COLOR, glyph: 'car' },
  'waypoint-water': { label: 'Water', color: WAYPOINT_COLOR, glyph: 'water' },
  'waypoint-paw': { label: 'Animal sign', color: WAYPOINT_COLOR, glyph: 'paw' },
  'waypoint-fish': { label: 'Fish', color: WAYPOINT_COLOR, glyph: 'fish' },
  'waypoint-binoculars': { label: 'Lookout', color: WAYPOINT_COLOR, glyph: 'binoculars' },
  'waypoint-alert': { label: 'Hazard', color: WAYPOINT_COLOR, glyph: 'alert' },
};

/** The repeating hatches of hunting areas. Each differs from the others in shape and in colour. */
export const HATCH_STYLES = {
  'hatch-permitted': { color: HUNTING_COLOR, size: 16, lineWidth: 1, directions: ['rising'] },
  'hatch-restricted': { color: '#B45F00', size: 12, lineWidth: 1.6, directions: ['horizontal'] },
  'hatch-prohibited': {
    color: '#D0140A',
    size: 16,
    lineWidth: 1.6,
    directions: ['rising', 'falling'],
  },
};
