import { createContext } from 'react';

export const MapInstanceContext = createContext(null);
