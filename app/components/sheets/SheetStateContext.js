import { createContext } from 'react';

/** Tells a Sheet its position in the stack: `{ isClosing, isOnTop }`. */
export const SheetStateContext = createContext(null);
