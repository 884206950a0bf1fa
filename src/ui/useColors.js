import { createContext, useContext } from 'react';

import { LIGHT_COLORS } from './theme';

export const ColorsContext = createContext(LIGHT_COLORS);

/** Returns the colour tokens of the phone's light or dark setting. */
export function useColors() {
  return useContext(ColorsContext);
}
