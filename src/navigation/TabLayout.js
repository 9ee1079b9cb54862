import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { ViewSelectionContext } from '../hooks/useLocalQuery';
import { refetchOutdatedQueries } from '../session/queryClient';

/** A visited tab stays mounted, so its queries pause until it is selected again. */
const TabLayout = ({ navigation, route, children }) => {
  const queryClient = useQueryClient();

  // Unlike `navigation.isFocused()`, this stays true under a modal or a back swipe, which show the tab.
  const isSelected = useCallback(() => {
    const { routes, index } = navigation.getState();
    return routes[index].key === route.key;
  }, [navigation, route.key]);

  useEffect(
    () => navigation.addListener('focus', () => refetchOutdatedQueries(queryClient)),
    [navigation, queryClient],
  );

  return <ViewSelectionContext value={isSelected}>{children}</ViewSelectionContext>;
};

export default TabLayout;
