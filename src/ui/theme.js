export const LIGHT_COLORS = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  inset: '#F4F5F7',
  tabBar: '#FFFFFF',
  border: '#E2E4E9',
  control: '#8A909C',
  text: '#14161B',
  secondaryText: '#565B66',
  accent: '#1A6FE0',
  // The accent has a contrast of 4.2 on its tint, so text on the tint is one step darker.
  accentText: '#1560C4',
  accentTint: '#E7F0FD',
  onAccent: '#FFFFFF',
  success: '#1E7E34',
  successTint: '#E6F4EA',
  warning: '#8A5300',
  warningTint: '#FFF4DB',
  danger: '#B42318',
  dangerTint: '#FDECEA',
  backdrop: 'rgba(13, 15, 20, 0.5)',
};

export const DARK_COLORS = {
  background: '#101014',
  surface: '#1A1C22',
  inset: '#262931',
  tabBar: '#0D0F14',
  border: '#2C303A',
  control: '#6B7280',
  text: '#FFFFFF',
  secondaryText: '#A8A8B3',
  accent: '#6AAEFF',
  accentText: '#6AAEFF',
  accentTint: '#16263D',
  onAccent: '#0D0F14',
  success: '#6FD68E',
  successTint: '#14291B',
  warning: '#FFC65C',
  warningTint: '#33270E',
  danger: '#FF8A80',
  dangerTint: '#3A1715',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Colours drawn on the basemap, which is the same in both themes. */
export const MAP_COLORS = {
  accent: '#1A6FE0',
  danger: '#D92D20',
  inactive: '#6B7280',
  caution: '#D97706',
  route: '#1B3F7A',
  ink: '#14161B',
  halo: '#FFFFFF',
  plate: 'rgba(255, 255, 255, 0.82)',
  sea: '#C5E3F2',
  land: '#F3F1EA',
  coast: '#9DB8C6',
};

/** Solid fills behind a white icon, by tone. They are the same in both themes. */
export const STATUS_COLORS = {
  success: '#12995A',
  warning: '#C77700',
  danger: '#D92D20',
  neutral: '#6B7280',
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const RADII = { button: 12, card: 16, sheet: 20, pill: 999 };
export const SCREEN_MARGIN = 16;
export const SHEET_MARGIN = 20;
export const TOUCH_TARGET = 48;
export const FLOATING_SHADOW = { boxShadow: '0 2px 10px rgba(13, 15, 20, 0.22)' };

/** Returns `{ foreground, background }` for neutral, accent, success, warning or danger. */
export function getToneColors(colors, tone) {
  if (tone === 'neutral') return { foreground: colors.secondaryText, background: colors.inset };
  if (tone === 'accent') return { foreground: colors.accentText, background: colors.accentTint };
  return { foreground: colors[tone], background: colors[`${tone}Tint`] };
}
