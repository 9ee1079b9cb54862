import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, DAYS_PER_WEEK } from '../../domain/dates';
import { getNextSchedule } from '../../domain/taskRecurrence';
import { usePostponeTask, useSkipOccurrence } from '../../hooks/taskMutations';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import DatePicker from '../common/DatePicker';
import OptionSheet from '../common/OptionSheet';

const PICK_DATE = 'pickDate';
const SKIP = 'skip';

const DATE_PRESETS = [
  { dayCount: 0, labelKey: 'format.today', icon: 'today' },
  { dayCount: 1, labelKey: 'format.tomorrow', icon: 'sunny', tone: 'streak' },
  {
    dayCount: DAYS_PER_WEEK,
    labelKey: 'tasks.actions.nextWeek',
    icon: 'arrow-redo',
    tone: 'event',
  },
];

/** The `value` of an option is a date, PICK_DATE or SKIP. */
const listOptions = (task, { t, today, formatDate }) => {
  const dateOptions = DATE_PRESETS.map(({ dayCount, labelKey, ...appearance }) => {
    const date = addDays(today, dayCount);
    return { value: date, label: t(labelKey), description: formatDate(date), ...appearance };
  });
  const nextSchedule = getNextSchedule(task, today);

  return [
    ...dateOptions.filter(({ value }) => value !== task.dueDate),
    { value: PICK_DATE, label: t('tasks.actions.pickDate'), icon: 'calendar', tone: 'ai' },
    nextSchedule && {
      value: SKIP,
      label: t('tasks.actions.skip'),
      description: t('tasks.actions.skipTo', { date: formatDate(nextSchedule.dueDate) }),
      icon: 'play-skip-forward',
      tone: 'neutral',
    },
  ].filter(Boolean);
};

/** Moves `task` to another date or skips its occurrence. It is open while `task` is set. */
const PostponeSheet = ({ task, onClose }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const postponeTask = usePostponeTask();
  const skipOccurrence = useSkipOccurrence();
  const [pickerTask, setPickerTask] = useState(null);

  const handleSelect = (value) => {
    if (value === PICK_DATE) setPickerTask(task);
    else if (value === SKIP) skipOccurrence(task.id);
    else postponeTask({ taskId: task.id, dueDate: value });
  };

  const handlePickDate = (dueDate) => {
    setPickerTask(null);
    postponeTask({ taskId: pickerTask.id, dueDate });
  };

  return (
    <>
      <OptionSheet
        isVisible={task !== null}
        title={t('tasks.actions.postpone')}
        subtitle={task?.title}
        options={task ? listOptions(task, { t, today, formatDate }) : []}
        onSelect={handleSelect}
        onClose={onClose}
      />
      {pickerTask && (
        <DatePicker
          value={pickerTask.dueDate > today ? pickerTask.dueDate : today}
          onConfirm={handlePickDate}
          onCancel={() => setPickerTask(null)}
        />
      )}
    </>
  );
};

export default PostponeSheet;
