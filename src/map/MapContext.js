import { createContext } from 'react';

/** Gives a map's layers its `{ viewport, camera }`. */
export const MapContext = createContext(null);
