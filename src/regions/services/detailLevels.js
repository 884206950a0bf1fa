/** The `minZoom` of a region drawn on the map. Every zoom below it is stored as well. */
export const DEFAULT_MIN_ZOOM = 10;
export const DEFAULT_MAX_ZOOM = 14;

const DETAIL_LEVELS = [
  { maxZoom: 12, label: 'Overview', summary: 'Ranges and main roads' },
  { maxZoom: 14, label: 'Standard', summary: 'Streams and back roads' },
  { maxZoom: 16, label: 'Full', summary: 'Sharpest close up' },
];

/**
 * Returns the three levels of detail. The one that includes `presetMaxZoom` takes that zoom, so a
 * catalogue region downloads exactly the range that its publisher chose.
 */
export function listDetailLevels(presetMaxZoom) {
  const presetLevel = DETAIL_LEVELS.find((level) => level.maxZoom >= presetMaxZoom);
  return DETAIL_LEVELS.map((level) =>
    level === presetLevel ? { ...level, maxZoom: presetMaxZoom } : level,
  );
}
