import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './theme';

/** Returns the colour tokens of the phone's light or dark setting. */
export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
