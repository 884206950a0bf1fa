// A slot is a position in the draw order. The style holds one invisible anchor layer for each, and
// an overlay layer is inserted directly below the anchor of its slot.

export const SLOTS_BELOW_LABELS = [
  'accessFill',
  'accessOutline',
  'huntingAreas',
  'tracks',
  'routes',
];
export const SLOTS_ABOVE_LABELS = ['markerNames', 'markers', 'pin', 'location'];

export function getAnchorLayerId(slot) {
  return `anchor-${slot}`;
}
