import { MAP_COLORS } from '../ui/theme';

/** How a stretch of each access status is drawn. `dashArray` is in multiples of the line width. */
export const STRETCH_STYLES = [
  {
    status: 'none',
    label: 'No mapped public access',
    color: MAP_COLORS.danger,
    dashArray: [2.5, 1.5],
  },
  {
    status: 'unknown',
    label: 'Unknown: no access data',
    color: MAP_COLORS.inactive,
    dashArray: [1, 1],
  },
  {
    status: 'nearEdge',
    label: 'Near the edge (within 20 m)',
    color: MAP_COLORS.caution,
    dashArray: [4, 0.5],
  },
  { status: 'access', label: 'Mapped public access', color: MAP_COLORS.accent, dashArray: null },
];
