import { Pressable, StyleSheet } from 'react-native';

import { getBlockHitSlop, getContentHeight, getLeadingWidth } from './blockFrame';
import { isTaskDone } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import CheckMark from '../common/CheckMark';

const MAX_MARK_SIZE = 18;

/** Completes a task from its block. Its touch area stays off the block above it. */
const BlockCheckbox = ({ block, frame, onToggle }) => {
  const { t } = useFormatters();
  const isChecked = isTaskDone(block.task);
  const area = {
    top: frame.top,
    left: frame.left,
    width: getLeadingWidth(frame),
    height: getContentHeight(frame),
  };

  return (
    <Pressable
      role="checkbox"
      aria-label={t('calendar.completeTask', { title: block.title })}
      aria-checked={isChecked}
      disabled={!block.canChangeStatus}
      hitSlop={{ left: 8, ...getBlockHitSlop(frame) }}
      onPress={() => onToggle(block.task)}
      style={({ pressed }) => [
        styles.area,
        area,
        (pressed || !block.canChangeStatus) && styles.dimmed,
      ]}
    >
      <CheckMark
        isChecked={isChecked}
        ringColor="primary"
        size={Math.min(area.width - 8, area.height - 4, MAX_MARK_SIZE)}
      />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
});

export default BlockCheckbox;
