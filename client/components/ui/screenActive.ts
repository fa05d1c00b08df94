import { createContext } from 'react';

/** False while the enclosing screen is unfocused or, on iOS, still in its navigation transition. */
export const ScreenActiveContext = createContext(true);
