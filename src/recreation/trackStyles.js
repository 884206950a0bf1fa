/** How each kind of track is drawn, from the bottom up. `dashes` are in line widths. */
export const TRACK_STYLES = {
  council: { label: 'Council track', color: '#4A5568', width: 2, dashes: [1, 1.2], minZoom: 9 },
  conservation: {
    label: 'Conservation track',
    color: '#1B1D22',
    width: 2,
    dashes: [2.6, 1.6],
    minZoom: 8,
  },
  cycleTrail: {
    label: 'National cycle trail',
    color: '#0B5FA5',
    width: 2.8,
    dashes: [3, 1, 0.8, 1],
    minZoom: 0,
  },
  nationalTrail: {
    label: 'National walking trail',
    color: '#C2410C',
    width: 3,
    dashes: [5, 1],
    minZoom: 0,
  },
  closed: { label: 'Closed track', color: '#D0140A', width: 2.6, dashes: [0.6, 2], minZoom: 8 },
};

const DEFAULT_STYLE_ID = 'council';

/** Returns the label of a track's network, or `undefined` when the source gives none. */
export function getTrackNetworkLabel({ category }) {
  return TRACK_STYLES[category]?.label;
}

/** The map expression that gives a track's key in `TRACK_STYLES`. */
export const TRACK_STYLE_EXPRESSION = [
  'case',
  ['==', ['get', 'isClosed'], true],
  'closed',
  [
    'match',
    ['to-string', ['get', 'category']],
    ...Object.keys(TRACK_STYLES).flatMap((styleId) => [styleId, styleId]),
    DEFAULT_STYLE_ID,
  ],
];
