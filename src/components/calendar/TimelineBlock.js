import { useMemo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import BlockCheckbox from './BlockCheckbox';
import BlockContent from './BlockContent';
import { getBlockFrame, getBlockHitSlop } from './blockFrame';
import { describeOtherDays, describeProgress } from './itemText';
import ResizeHandle from './ResizeHandle';
import { getDraggedRange, SNAP_MINUTES } from '../../domain/blockDrag';
import { MINUTES_PER_DAY } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { usePalette } from '../../hooks/usePalette';
import DeferredContent from '../common/DeferredContent';
import { memoByValue } from '../common/memoByValue';

const MIN_CHECKBOX_WIDTH = 52;

const SCREEN_READER_DRAGS = {
  moveEarlier: ['move', -SNAP_MINUTES],
  moveLater: ['move', SNAP_MINUTES],
  shorten: ['resize', -SNAP_MINUTES],
  extend: ['resize', SNAP_MINUTES],
};

const getScreenReaderProps = ({ block, onDrop, t }) => ({
  accessibilityActions: Object.keys(SCREEN_READER_DRAGS).map((name) => ({
    name,
    label: t(`calendar.drag.${name}`),
  })),
  onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
    onDrop(block, getDraggedRange(block, ...SCREEN_READER_DRAGS[actionName])),
});

/** An event or a task's time block. While `isLifted` it is hidden behind a `DraggedBlock`. */
const TimelineBlock = ({ block, date, timelineWidth, isLifted, createGesture, ...handlers }) => {
  const { onOpen, onToggle, onDrop } = handlers;
  const { t, formatMinuteRange, formatDate } = useFormatters();
  const tone = usePalette()[block.task ? 'primary' : 'event'];
  const frame = getBlockFrame(block, timelineWidth);
  const gesture = useMemo(
    () => createGesture(block, 'move', frame.top),
    [createGesture, block, frame.top],
  );

  const time = formatMinuteRange(block.startMinute, block.endMinute);
  const detail = joinDetails([
    describeOtherDays(block, date, { t, formatDate }),
    describeProgress(block, { t }),
  ]);
  const label = [block.title, time, t(`calendar.details.${block.type}`), detail]
    .filter(Boolean)
    .join(', ');
  const hasCheckbox = Boolean(block.task) && frame.width >= MIN_CHECKBOX_WIDTH;
  const hasHandle = block.canEdit && block.endMinute <= MINUTES_PER_DAY;
  const pressProps = { disabled: isLifted, onPress: () => onOpen(block) };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <Pressable
          role="button"
          aria-label={label}
          hitSlop={getBlockHitSlop(frame)}
          style={({ pressed }) => [
            frame,
            { backgroundColor: tone.container },
            pressed && styles.pressed,
            isLifted && styles.hidden,
          ]}
          {...pressProps}
          {...(block.canEdit && getScreenReaderProps({ block, onDrop, t }))}
        >
          <BlockContent
            block={block}
            frame={frame}
            tone={tone}
            detail={detail}
            hasCheckbox={hasCheckbox}
          />
        </Pressable>
      </GestureDetector>
      {hasHandle && (
        <DeferredContent>
          <ResizeHandle
            block={block}
            frame={frame}
            color={isLifted ? 'transparent' : tone.fill}
            createGesture={createGesture}
            {...pressProps}
          />
        </DeferredContent>
      )}
      {hasCheckbox && !isLifted && (
        <BlockCheckbox block={block} frame={frame} onToggle={onToggle} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  hidden: { opacity: 0 },
});

export default memoByValue(TimelineBlock);
