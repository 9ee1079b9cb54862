import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import TaskPeople from './TaskPeople';
import { toLocalDate } from '../../domain/dates';
import { isTaskDone } from '../../domain/tasks';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuleDescription } from '../../hooks/useRuleDescription';
import { useTimezone } from '../../hooks/useUser';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import PriorityBadge from '../teams/PriorityBadge';

const TaskBadges = ({ task }) => {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const today = useToday();
  const timezone = useTimezone();
  const repetition = useRuleDescription(task.recurrenceRule, task.dueDate);
  const { dueDate, blockStart, blockEnd } = task;
  const isOverdue = !isTaskDone(task) && dueDate < today;

  const describeBlock = () => {
    const date = toLocalDate(blockStart, timezone);
    const time = formatTimeRange(blockStart, blockEnd);
    return date === dueDate ? time : t('teams.dateAndTime', { date: formatDate(date), time });
  };

  return (
    <View style={styles.badges}>
      <PriorityBadge priority={task.priority} />
      {Boolean(dueDate) && (
        <Badge
          icon={isOverdue ? 'alert-circle' : 'calendar-clear'}
          tone={isOverdue ? 'danger' : 'neutral'}
          label={t('teams.task.due', { date: formatDate(dueDate) })}
        />
      )}
      {Boolean(blockStart) && <Badge icon="time" tone="neutral" label={describeBlock()} />}
      {Boolean(task.recurrenceRule) && <Badge icon="repeat" tone="neutral" label={repetition} />}
      {task.tags.map((tag) => (
        <Badge key={tag} tone="neutral" label={`#${tag}`} />
      ))}
    </View>
  );
};

const TaskSummaryCard = ({ task }) => (
  <Card style={styles.card}>
    <TaskBadges task={task} />
    <View style={styles.text}>
      <AppText role="heading" variant="title2" selectable>
        {task.title}
      </AppText>
      {Boolean(task.notes) && (
        <AppText color="textSecondary" selectable>
          {task.notes}
        </AppText>
      )}
    </View>
    <TaskPeople task={task} />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 10 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  text: { gap: 4 },
});

export default TaskSummaryCard;
