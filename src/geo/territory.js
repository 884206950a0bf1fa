/** The main and subantarctic islands; then the Chatham and Kermadec Islands, across 180°. */
export const TERRITORY_BBOXES = [
  [165, -53, 180, -33],
  [-180, -45, -175, -29],
];
