import { createContext } from 'react';

/** Gives a MapView's children its `{ camera, frame, setIsBaseReplaced }`. */
export const ViewContext = createContext(null);
