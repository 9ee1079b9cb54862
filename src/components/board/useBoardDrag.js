import { useCallback, useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '../../constants/theme';
import { getEdgeScrollVelocity } from '../../domain/edgeScroll';
import { STATUSES } from '../../domain/tasks';
import { getColumnIndexAt } from '../../domain/teamBoard';
import { playMediumHaptic, playSelectionHaptic } from '../../services/haptics';

const MOVE_THRESHOLD = 10;
const LIFT_TIMING = { duration: MOTION.fadeMs };

/** Window coordinates of the finger and of the dragged card's top left corner. */
const IDLE_POINTER = { x: 0, cardX: 0, cardY: 0, isMoving: false };

const useEdgeScroll = ({ geometry, scrollRef, scrollX, pointer, isActive }) => {
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { x, isMoving } = pointer.get();
    const velocity = isMoving ? getEdgeScrollVelocity(x, geometry.viewportWidth) : 0;
    if (velocity === 0) return;

    scrollX.set(
      clamp(scrollX.get() + velocity * (timeSincePreviousFrame ?? 0), 0, geometry.maxScrollX),
    );
    scrollTo(scrollRef, scrollX.get(), 0, false);
  }, false);

  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
};

const useTargetStatus = ({ geometry, scrollX, pointer }) => {
  const [targetIndex, setTargetIndex] = useState(null);

  useAnimatedReaction(
    () =>
      pointer.get().isMoving ? getColumnIndexAt(pointer.get().x + scrollX.get(), geometry) : null,
    (index, previousIndex) => {
      if (index === previousIndex) return;

      scheduleOnRN(setTargetIndex, index);
      if (index !== null && previousIndex !== null) scheduleOnRN(playSelectionHaptic);
    },
  );

  return STATUSES[targetIndex];
};

/**
 * Drags a card on the UI thread; React renders only on lift, on a change of column and on drop.
 * Calls `onMove({ taskId, status })` after a drop on another column, and `onHold(taskId)` after
 * a lift without movement. Both must be stable.
 */
export const useBoardDrag = ({ geometry, scrollRef, scrollX, onMove, onHold }) => {
  const [draggedTaskId, setDraggedTaskId] = useState(null);
  const pointer = useSharedValue(IDLE_POINTER);
  const liftProgress = useSharedValue(0);
  const targetStatus = useTargetStatus({ geometry, scrollX, pointer });
  useEdgeScroll({ geometry, scrollRef, scrollX, pointer, isActive: draggedTaskId !== null });

  const createDragGesture = useCallback(
    (taskId, status) =>
      Gesture.Pan()
        .withTestId(`drag-${taskId}`)
        .activateAfterLongPress(MOTION.longPressMs)
        .onStart(({ x, y, absoluteX, absoluteY }) => {
          pointer.set({
            x: absoluteX,
            cardX: absoluteX - x,
            cardY: absoluteY - y,
            isMoving: false,
          });
          liftProgress.set(withTiming(1, LIFT_TIMING));
          scheduleOnRN(setDraggedTaskId, taskId);
          scheduleOnRN(playMediumHaptic);
        })
        .onChange(({ absoluteX, changeX, changeY, translationX, translationY }) => {
          const { cardX, cardY, isMoving } = pointer.get();

          pointer.set({
            x: absoluteX,
            cardX: cardX + changeX,
            cardY: cardY + changeY,
            isMoving: isMoving || Math.hypot(translationX, translationY) > MOVE_THRESHOLD,
          });
        })
        .onEnd(({ absoluteX }, isReleased) => {
          const { isMoving } = pointer.get();
          const dropStatus = STATUSES[getColumnIndexAt(absoluteX + scrollX.get(), geometry)];

          if (isReleased && !isMoving) scheduleOnRN(onHold, taskId);
          else if (isReleased && dropStatus !== status)
            scheduleOnRN(onMove, { taskId, status: dropStatus });

          pointer.set({ ...pointer.get(), isMoving: false });
          liftProgress.set(
            withTiming(0, LIFT_TIMING, (isFinished) => {
              if (isFinished) scheduleOnRN(setDraggedTaskId, null);
            }),
          );
        }),
    [geometry, scrollX, pointer, liftProgress, onMove, onHold],
  );

  return { draggedTaskId, targetStatus, pointer, liftProgress, createDragGesture };
};
