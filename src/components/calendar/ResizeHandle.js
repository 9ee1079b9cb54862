import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SIZES } from '../../constants/theme';

/** The touch area lies mostly below and beside the grip, so that it covers little of the block. */
const OVERHANG = { right: 8, bottom: 12 };
const HEIGHT = 36;

/** The grip in a block's bottom corner. A tap on it counts as a tap on the block. */
const ResizeHandle = ({ block, frame, color, createGesture, ...pressableProps }) => {
  const bottom = frame.top + frame.height + OVERHANG.bottom;
  const top = Math.max(bottom - HEIGHT, frame.top);
  const left = frame.left + frame.width + OVERHANG.right - SIZES.touchTarget;
  const gesture = useMemo(() => createGesture(block, 'resize', top), [createGesture, block, top]);

  return (
    <GestureDetector gesture={gesture}>
      <Pressable
        testID={`resize-handle ${block.title}`}
        accessible={false}
        tabIndex={-1}
        style={[styles.handle, { top, left, height: bottom - top }]}
        {...pressableProps}
      >
        <View style={[styles.grip, { borderColor: color }]} />
      </Pressable>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: SIZES.touchTarget },
  grip: {
    position: 'absolute',
    right: OVERHANG.right + 4,
    bottom: OVERHANG.bottom + 4,
    width: 9,
    height: 9,
    opacity: 0.75,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderBottomRightRadius: 7,
  },
});

export default ResizeHandle;
