import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './theme';
import { ColorsContext } from './useColors';

/** Follows the phone's light or dark setting with one subscription for the whole tree. */
export default function ThemeProvider({ children }) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
