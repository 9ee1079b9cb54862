import { useCallback, useState } from 'react';

const COLLAPSE_OFFSET = 44;

/** Returns `isCollapsed` for `CollapsedHeader` and the `onScroll` handler that updates it. */
export const useCollapsingHeader = () => {
  const [isCollapsed, setIsCollapsed] = useState(false);

  const handleScroll = useCallback(
    (event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
    [],
  );

  return { isCollapsed, handleScroll };
};
