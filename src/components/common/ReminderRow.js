import { useTranslation } from 'react-i18next';

import OptionRow from './OptionRow';
import { useFormatters } from '../../hooks/useFormatters';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const ALL_DAY_BASE_MINUTE = 9 * HOUR_MIN;

const TIMED_OFFSETS = [0, 5, 10, 15, 30, HOUR_MIN, 2 * HOUR_MIN, DAY_MIN];
const ALL_DAY_OFFSETS = [0, DAY_MIN, 2 * DAY_MIN, 7 * DAY_MIN];

const describeTimedOffset = (offset, { t }) => {
  if (offset === 0) return t('common.reminder.atStart');
  if (offset % DAY_MIN === 0) return t('common.reminder.daysBefore', { count: offset / DAY_MIN });
  if (offset % HOUR_MIN === 0)
    return t('common.reminder.hoursBefore', { count: offset / HOUR_MIN });
  return t('common.reminder.minutesBefore', { count: offset });
};

const describeAllDayOffset = (offset, { t, formatMinuteOfDay }) => {
  const dayCount = Math.ceil((offset - ALL_DAY_BASE_MINUTE) / DAY_MIN);
  const time = formatMinuteOfDay(ALL_DAY_BASE_MINUTE - offset + dayCount * DAY_MIN);

  if (dayCount === 0) return t('common.reminder.onTheDay', { time });
  return t('common.reminder.daysBeforeAt', { count: dayCount, time });
};

/** Picks a reminder: `value` is minutes before the start (before 09:00 if `isAllDay`), or null. */
const ReminderRow = ({ value = null, isAllDay = false, tone, onChange }) => {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();

  const describeOffset = isAllDay ? describeAllDayOffset : describeTimedOffset;
  const presets = isAllDay ? ALL_DAY_OFFSETS : TIMED_OFFSETS;
  const offsets = [...new Set([...presets, value ?? 0])].sort((first, second) => first - second);
  const options = offsets.map((offset) => ({
    value: offset,
    label: describeOffset(offset, { t, formatMinuteOfDay }),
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
