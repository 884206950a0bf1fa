import { createContext, useContext } from 'react';

export const AppContext = createContext(null);

/** Returns the services and feature modules that `createApp` built. */
export function useApp() {
  return useContext(AppContext);
}
