import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { DONE_GROUP, MAX_TASK_COUNT, NO_DATE_GROUP, OVERDUE_GROUP } from '../../domain/taskGroups';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import SectionHeader from '../common/SectionHeader';
import TextAction from '../common/TextAction';

const NAMED_GROUPS = [OVERDUE_GROUP, NO_DATE_GROUP, DONE_GROUP];

/** Without `onMoveToToday`, the overdue group shows no action. */
const TaskGroupHeader = ({ groupKey, count, onMoveToToday, onQuickAdd }) => {
  const { t, formatRelativeDate } = useFormatters();
  const today = useToday();

  const isOverdue = groupKey === OVERDUE_GROUP;
  const isCapped = groupKey === DONE_GROUP && count >= MAX_TASK_COUNT;
  const title = NAMED_GROUPS.includes(groupKey)
    ? t(`tasks.groups.${groupKey}`)
    : formatRelativeDate(groupKey);

  return (
    <SectionHeader
      title={title}
      count={isCapped ? t('tasks.cappedCount', { count }) : count}
      color={isOverdue ? 'danger' : 'text'}
      style={styles.header}
    >
      {isOverdue && onMoveToToday && (
        <TextAction
          label={t('tasks.groups.moveToToday')}
          icon="arrow-redo-outline"
          onPress={onMoveToToday}
        />
      )}
      {groupKey === today && (
        <TextAction label={t('quickAdd.title')} icon="flash-outline" onPress={onQuickAdd} />
      )}
    </SectionHeader>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 46, marginHorizontal: SPACING.screen, paddingTop: 6 },
});

export default memo(TaskGroupHeader);
