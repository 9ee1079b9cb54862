import { useState } from 'react';

import { EDITOR_ROUTES, FULL_SCREEN_ROUTES } from './routes';
import { PresentationContext } from '../hooks/usePresentation';

const isModalRoute = ({ name }) => name in EDITOR_ROUTES || name in FULL_SCREEN_ROUTES;

/** The native stack presents a route with no `presentation` as a modal if a modal is below it. */
const getImpliedPresentation = ({ routes }, route) => {
  const routeIndex = routes.findIndex(({ key }) => key === route.key);

  return routes.slice(0, routeIndex).some(isModalRoute) ? 'modal' : 'card';
};

/** Tells `Screen` how its route is presented. A notification can open any route over a modal. */
const StackLayout = ({ navigation, route, options, children }) => {
  const [presentation] = useState(
    () => options.presentation ?? getImpliedPresentation(navigation.getState(), route),
  );

  return <PresentationContext value={presentation}>{children}</PresentationContext>;
};

export default StackLayout;
