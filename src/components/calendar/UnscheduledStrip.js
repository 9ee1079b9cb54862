import { useTranslation } from 'react-i18next';

import ItemStrip from './ItemStrip';
import StripItem from './StripItem';
import { isUnscheduled } from '../../domain/calendarItems';
import { useScheduleTaskMutation } from '../../hooks/calendarMutations';
import { useTeamDirectory } from '../../hooks/teamQueries';
import { useNow } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenTask } from '../../hooks/useOpenTask';
import Icon from '../common/Icon';

/** The most urgent tasks are shown; each one that is scheduled makes room for the next. */
const MAX_TASK_COUNT = 20;

/** The day's unscheduled tasks. A tap schedules one, or opens it if the user may not edit it. */
const UnscheduledStrip = ({ schedule: { date, dueTasks }, onScheduled }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { getRights } = useTeamDirectory();
  const scheduleMutation = useScheduleTaskMutation();
  const openTask = useOpenTask();
  const now = useNow();

  const tasks = dueTasks.filter((task) => isUnscheduled(task, now)).slice(0, MAX_TASK_COUNT);
  if (tasks.length === 0) return null;

  const handleSchedule = (task) => {
    if (scheduleMutation.isPending) return;
    scheduleMutation.mutate(
      { task, date },
      { onSuccess: ({ value }) => value && onScheduled(value) },
    );
  };

  const renderTask = (task) => {
    const { canEdit } = getRights(task);

    return (
      <StripItem
        key={task.id}
        label={canEdit ? t('calendar.unscheduled.schedule', { title: task.title }) : task.title}
        accessibilityHint={canEdit ? t('calendar.unscheduled.hint') : undefined}
        title={task.title}
        detail={formatDuration(task.estimateMin)}
        tone={canEdit ? 'primary' : 'neutral'}
        leading={
          <Icon
            name={canEdit ? 'add-circle' : 'lock-closed'}
            size={18}
            color={canEdit ? 'primary' : 'neutral'}
          />
        }
        onPress={() => (canEdit ? handleSchedule(task) : openTask(task))}
        onLongPress={() => openTask(task)}
      />
    );
  };

  return <ItemStrip label={t('calendar.unscheduled.label')}>{tasks.map(renderTask)}</ItemStrip>;
};

export default UnscheduledStrip;
