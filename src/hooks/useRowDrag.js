import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '../constants/theme';
import { clampNumber } from '../domain/numbers';
import { playMediumHaptic, playSelectionHaptic } from '../services/haptics';

const NO_DRAG = null;

/** Shorter than a scroll view's threshold, so that a drag on the handle does not scroll. */
const ACTIVATION_DISTANCE = 3;

/** Returns the shared state of one list's rows: `{ fromIndex, toIndex, offset, rowHeight }` or null. */
export const useDragState = () => useSharedValue(NO_DRAG);

/** Returns by how many rows, -1 to 1, the row at `index` gives way to the dragged row. */
const getDisplacement = (index, { fromIndex, toIndex }) => {
  'worklet';
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
};

/**
 * Reorders rows on the UI thread, in steps of the dragged row's `rowHeight`. Returns the `gesture`
 * for the handle of the row at `index` and its animated `style`.
 * A drop calls `onMove(fromIndex, toIndex)`.
 */
export const useRowDrag = ({ drag, index, rowCount, rowHeight, onMove }) => {
  const finishDrag = (toIndex) => {
    onMove(index, toIndex);
    drag.set(NO_DRAG);
  };

  const gesture = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      drag.set({ fromIndex: index, toIndex: index, offset: 0, rowHeight });
      scheduleOnRN(playMediumHaptic);
    })
    .onUpdate(({ translationY }) => {
      const rowOffset = clampNumber(translationY / rowHeight, -index, rowCount - 1 - index);
      const toIndex = index + Math.round(rowOffset);
      if (toIndex !== drag.get()?.toIndex) scheduleOnRN(playSelectionHaptic);

      drag.set({ fromIndex: index, toIndex, offset: rowOffset * rowHeight, rowHeight });
    })
    .onEnd((_event, isSuccessful) => {
      scheduleOnRN(finishDrag, isSuccessful ? (drag.get()?.toIndex ?? index) : index);
    });

  const style = useAnimatedStyle(() => {
    const state = drag.get();
    if (state === NO_DRAG) return { zIndex: 0, transform: [{ translateY: 0 }, { scale: 1 }] };

    if (state.fromIndex === index) {
      return { zIndex: 1, transform: [{ translateY: state.offset }, { scale: MOTION.dragScale }] };
    }
    const offset = getDisplacement(index, state) * state.rowHeight;
    const translateY = withTiming(offset, { duration: MOTION.fadeMs });
    return { zIndex: 0, transform: [{ translateY }, { scale: 1 }] };
  });

  return { gesture, style };
};
