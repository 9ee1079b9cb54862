import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import TimeBlockRow from './TimeBlockRow';
import { changeDueDate, changeRecurrence } from '../../domain/taskSchedule';
import { useNow, useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useTaskFormFields } from '../../hooks/useTaskFormFields';
import { useTimezone } from '../../hooks/useUser';
import DateField from '../common/DateField';
import FormGroup from '../common/FormGroup';
import FormRow from '../common/FormRow';
import OptionRow from '../common/OptionRow';
import ReminderRow from '../common/ReminderRow';
import RepeatRow from '../recurrence/RepeatRow';

const FIELD_NAMES = [
  'dueDate',
  'blockStart',
  'blockEnd',
  'reminderMin',
  'estimateMin',
  'recurrenceRule',
];
const ESTIMATE_PRESETS_MIN = [5, 15, 30, 45, 60, 90, 120, 180, 240];

const EstimateRow = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const options = [...new Set([...ESTIMATE_PRESETS_MIN, value])]
    .sort((first, second) => first - second)
    .map((minutes) => ({ value: minutes, label: formatDuration(minutes) }));

  return (
    <OptionRow
      icon="hourglass"
      label={t('tasks.editor.estimate')}
      subtitle={t('tasks.editor.estimateHint')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};

/** Shows "Today, 12 Jan" for a date with a relative name, and "Fri 15 Jan" for any other. */
const DueRow = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatters();
  const hasRelativeName = value !== null && formatRelativeDate(value) !== formatDate(value);
  const textProps = hasRelativeName && {
    text: t('tasks.editor.dueValue', {
      day: formatRelativeDate(value),
      date: formatDate(value, 'dayMonth'),
    }),
  };

  return (
    <FormRow icon="calendar-clear" label={t('tasks.editor.due')}>
      <DateField
        label={t('tasks.editor.due')}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
        {...textProps}
      />
    </FormRow>
  );
};

const ScheduleGroup = () => {
  const { values, errors, setValues } = useTaskFormFields(FIELD_NAMES);
  const context = { now: useNow(), today: useToday(), timezone: useTimezone() };

  return (
    <FormGroup>
      <DueRow
        value={values.dueDate}
        onChange={(dueDate) => setValues(changeDueDate(values, dueDate, context))}
      />
      <TimeBlockRow
        values={values}
        context={context}
        error={errors.blockEnd?.message}
        onChange={setValues}
      />
      {values.blockStart && (
        <ReminderRow
          value={values.reminderMin}
          onChange={(reminderMin) => setValues({ reminderMin })}
        />
      )}
      <EstimateRow
        value={values.estimateMin}
        onChange={(estimateMin) => setValues({ estimateMin })}
      />
      <RepeatRow
        rule={values.recurrenceRule}
        anchorDate={values.dueDate}
        tone="primary"
        onChange={(rule) => setValues(changeRecurrence(values, rule, context))}
      />
    </FormGroup>
  );
};

export default memo(ScheduleGroup);
