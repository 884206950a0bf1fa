import { createContext } from 'react';

/** A `Map` from the id of each mounted overlay to its `GeoJSONSource` ref. */
export const SourceRegistryContext = createContext(null);
