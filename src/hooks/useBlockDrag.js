import { useCallback, useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  scrollTo,
  useAnimatedScrollHandler,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from './useStableCallback';
import { MOTION } from '../constants/theme';
import { POINTS_PER_MINUTE } from '../constants/timeline';
import { getDraggedRange, getEdgeScrollSpeed } from '../domain/blockDrag';
import { clampNumber } from '../domain/numbers';
import { playMediumHaptic } from '../services/haptics';

/** The handle also needs a hold, or a scroll that starts on it would resize the block. */
const HOLD_MS_BY_MODE = { move: MOTION.longPressMs, resize: MOTION.longPressMs / 2 };

/** Scrolls the timeline while `drag` holds the pointer near an edge of `viewport`. */
const useEdgeScroll = ({ scrollRef, scrollY, viewport, drag, isActive }) => {
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!drag.get()?.isHeld) return;

    const { startViewportY, translationY } = drag.get();
    const { height, maxScrollY } = viewport.get();
    const speed = getEdgeScrollSpeed({ y: startViewportY + translationY, translationY, height });
    if (speed === 0) return;

    const y = scrollY.get() + speed * (timeSincePreviousFrame ?? 0);
    scrollTo(scrollRef, 0, clampNumber(y, 0, maxScrollY), false);
  }, false);

  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
};

const getCurrentRange = (drag, scrollY) => {
  'worklet';
  const offset = drag.translationY + (drag.isHeld ? scrollY : drag.endScrollY) - drag.startScrollY;

  return getDraggedRange(drag.range, drag.mode, offset / POINTS_PER_MINUTE);
};

/**
 * Moves and resizes timeline blocks on the UI thread. `draggedRange` is a shared value; React state
 * changes only on lift and drop. The block stays `lifted` until `onDrop(block, range)` resolves.
 */
export const useBlockDrag = ({ blocks, scrollRef, viewport, onDrop }) => {
  const [lift, setLift] = useState(null);
  // A sync can remove the block mid-drag, and its gesture then ends without a callback.
  const lifted = blocks.some(({ key }) => key === lift?.block.key) ? lift : null;

  const scrollY = useSharedValue(0);
  const scrollHandler = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollY.set(contentOffset.y),
  );
  const drag = useSharedValue(null);
  const draggedRange = useDerivedValue(
    () => drag.get() && getCurrentRange(drag.get(), scrollY.get()),
  );
  useEdgeScroll({ scrollRef, scrollY, viewport, drag, isActive: lifted !== null });

  // A stable function lets each block build its gestures once.
  const dropBlock = useStableCallback(onDrop);

  /** `viewTop` is the offset of the gesture's view within the scroll content. */
  const createGesture = useCallback(
    (block, mode, viewTop) => {
      const range = { startMinute: block.startMinute, endMinute: block.endMinute };

      const handleLift = () => {
        playMediumHaptic();
        setLift({ block, mode });
      };

      const handleRelease = async (droppedRange) => {
        await dropBlock(block, droppedRange);
        setLift((current) => (current?.block.key === block.key ? null : current));
      };

      return Gesture.Pan()
        .withTestId(`${mode} ${block.title}`)
        .enabled(block.canEdit)
        .activateAfterLongPress(HOLD_MS_BY_MODE[mode])
        .onStart(({ y, absoluteY }) => {
          drag.set({
            range,
            mode,
            isHeld: true,
            translationY: 0,
            startAbsoluteY: absoluteY,
            startScrollY: scrollY.get(),
            startViewportY: viewTop + y - scrollY.get(),
          });
          scheduleOnRN(handleLift);
        })
        .onUpdate(({ absoluteY }) => {
          drag.set({ ...drag.get(), translationY: absoluteY - drag.get().startAbsoluteY });
        })
        .onEnd((_event, isCompleted) => {
          drag.set({ ...drag.get(), isHeld: false, endScrollY: scrollY.get() });
          scheduleOnRN(handleRelease, isCompleted ? getCurrentRange(drag.get()) : range);
        });
    },
    [drag, scrollY, dropBlock],
  );

  return { lifted, draggedRange, scrollHandler, createGesture, dropBlock };
};
