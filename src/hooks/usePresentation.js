import { createContext, useContext } from 'react';

export const PresentationContext = createContext('card');

/** Returns how the current route is presented: 'card', 'modal' or 'fullScreenModal'. */
export const usePresentation = () => useContext(PresentationContext);
