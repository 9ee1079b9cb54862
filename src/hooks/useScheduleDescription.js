import { useTranslation } from 'react-i18next';

import { findSchedulePreset, listWeekdays } from '../domain/habitSchedule';
import { useFormatters } from './useFormatters';

/** Returns a habit's `daysOfWeek` in words: "Every day", "Every Monday", "Mon, Wed, Fri". */
export const useScheduleDescription = (daysOfWeek) => {
  const { t } = useTranslation();
  const { firstWeekday, formatWeekday } = useFormatters();
  const preset = findSchedulePreset(daysOfWeek);

  if (preset) return t(`habits.schedules.${preset}`);
  if (daysOfWeek.length === 1) {
    return t('habits.schedules.weekly', { weekday: formatWeekday(daysOfWeek[0], 'long') });
  }

  return listWeekdays(firstWeekday)
    .filter((weekday) => daysOfWeek.includes(weekday))
    .map((weekday) => formatWeekday(weekday))
    .join(', ');
};
