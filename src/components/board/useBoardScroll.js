import { useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '../../domain/numbers';
import { getBoardGeometry, LAST_COLUMN_INDEX } from '../../domain/teamBoard';
import { useWindowMetrics } from '../../hooks/useWindowMetrics';

/** The board's horizontal scrolling. The columns share the scroll range evenly. */
export const useBoardScroll = () => {
  const { width, fontScale } = useWindowMetrics();
  const geometry = useMemo(() => getBoardGeometry(width, fontScale), [width, fontScale]);
  const { maxScrollX } = geometry;
  const scrollRef = useAnimatedRef();
  const scrollX = useSharedValue(0);
  const [currentIndex, setCurrentIndex] = useState(0);

  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  useAnimatedReaction(
    () => Math.round(clampNumber(scrollX.get() / (maxScrollX || 1), 0, 1) * LAST_COLUMN_INDEX),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) scheduleOnRN(setCurrentIndex, index);
    },
  );

  const scrollToColumn = (index) =>
    scrollRef.current.scrollTo({ x: (maxScrollX * index) / LAST_COLUMN_INDEX });

  return { geometry, scrollRef, scrollX, currentIndex, handleScroll, scrollToColumn };
};
