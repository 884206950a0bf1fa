import { MAP_COLORS } from '../ui/theme';

export const PEN_COLORS = [
  { name: 'Red', value: MAP_COLORS.danger },
  { name: 'Blue', value: MAP_COLORS.accent },
  { name: 'Black', value: MAP_COLORS.ink },
];

// Lengths are in points of the map view.
export const STROKE_WIDTH = 5;
export const HALO_WIDTH = 2;
export const ARROW_HEAD_LENGTH = 20;
export const LABEL_FONT_SIZE = 18;
export const LABEL_HEIGHT = 34;
export const LABEL_PADDING = 10;
