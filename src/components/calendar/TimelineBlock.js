import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getBlockFrame, getBlockHitSlop, getContentHeight } from './blockFrame';
import BlockText, { TWO_LINE_HEIGHT } from './BlockText';
import ItemBar from './ItemBar';
import { describeOtherDays, describeProgress, joinDetails } from './itemText';
import ResizeHandle from './ResizeHandle';
import TaskItemCheckbox from './TaskItemCheckbox';
import { getDraggedRange, SNAP_MINUTES } from '../../domain/blockDrag';
import { MINUTES_PER_DAY } from '../../domain/dates';
import { isTaskDone } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { usePalette } from '../../hooks/usePalette';
import Icon from '../common/Icon';

const CHECKBOX_SIZE = 18;
/** A narrower block gives all of its width to the title. */
const MIN_CONTROLS_WIDTH = 84;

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
  const { t } = useTranslation();
  const { formatMinuteRange, formatDate } = useFormatters();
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
  const hasControls = frame.width >= MIN_CONTROLS_WIDTH;
  const hasCheckbox = hasControls && Boolean(block.task);
  const hasHandle = block.canEdit && block.endMinute <= MINUTES_PER_DAY;
  const contentHeight = getContentHeight(frame);
  const checkboxFrame = {
    top: frame.top + (contentHeight - CHECKBOX_SIZE) / 2,
    left: frame.left + 10,
  };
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
          <View
            style={[
              styles.content,
              { height: contentHeight },
              frame.height < TWO_LINE_HEIGHT && styles.oneLineContent,
              hasCheckbox && styles.afterCheckbox,
              !hasControls && styles.narrowContent,
            ]}
          >
            {hasControls && !block.task && (
              <ItemBar color={tone.fill} style={{ marginVertical: contentHeight / 5 }} />
            )}
            <BlockText
              title={block.title}
              time={time}
              detail={detail}
              frame={frame}
              timeColor={tone.accent}
              isDone={Boolean(block.task) && isTaskDone(block.task)}
            />
            {hasControls && block.isPending && (
              <Icon name="cloud-offline-outline" size={14} color="textSecondary" />
            )}
          </View>
        </Pressable>
      </GestureDetector>
      {hasHandle && (
        <ResizeHandle
          block={block}
          frame={frame}
          color={isLifted ? 'transparent' : tone.fill}
          createGesture={createGesture}
          {...pressProps}
        />
      )}
      {hasCheckbox && !isLifted && (
        <TaskItemCheckbox
          item={block}
          size={CHECKBOX_SIZE}
          onToggle={onToggle}
          style={[styles.checkbox, checkboxFrame]}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  hidden: { opacity: 0 },
  content: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 12, paddingRight: 8 },
  oneLineContent: { paddingRight: 20 },
  afterCheckbox: { paddingLeft: CHECKBOX_SIZE + 18 },
  narrowContent: { paddingLeft: 6, paddingRight: 4 },
  checkbox: { position: 'absolute' },
});

export default memo(TimelineBlock);
