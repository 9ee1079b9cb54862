import { createContext, useContext } from 'react';

export const PaletteContext = createContext(null);

/** Returns the palette of the system's colour scheme. */
export const usePalette = () => useContext(PaletteContext);
