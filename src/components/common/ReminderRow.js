import { useTranslation } from 'react-i18next';

import OptionRow from './OptionRow';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../domain/dates';
import { describeReminder } from '../../domain/reminderText';
import { useFormatters } from '../../hooks/useFormatters';

const TIMED_OFFSETS = [0, 5, 10, 15, 30, MINUTES_PER_HOUR, 2 * MINUTES_PER_HOUR, MINUTES_PER_DAY];
const ALL_DAY_OFFSETS = [0, MINUTES_PER_DAY, 2 * MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];

/** Picks a reminder: `value` is minutes before the start (before 09:00 if `isAllDay`), or null. */
const ReminderRow = ({ value = null, isAllDay = false, tone, onChange }) => {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();

  const presets = isAllDay ? ALL_DAY_OFFSETS : TIMED_OFFSETS;
  const offsets = [...new Set([...presets, value ?? 0])].sort((first, second) => first - second);
  const options = offsets.map((offset) => ({
    value: offset,
    label: describeReminder({ offset, isAllDay }, { t, formatMinuteOfDay }),
  }));

  return (
    <OptionRow
      icon="notifications"
      tone={tone}
      label={t('common.reminder.label')}
      options={[{ value: null, label: t('common.none') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
};

export default ReminderRow;
