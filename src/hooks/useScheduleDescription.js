import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';
import { findSchedulePreset } from '../domain/habitSchedule';
import { describeWeekdays } from '../domain/recurrenceText';

/** Returns a habit's `daysOfWeek` in words: "Every day", "Every Monday", "Mon, Wed, Fri". */
export const useScheduleDescription = (daysOfWeek) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const preset = findSchedulePreset(daysOfWeek);

  if (preset) return t(`habits.schedules.${preset}`);

  const weekdays = describeWeekdays(daysOfWeek, formatters);
  return daysOfWeek.length === 1 ? t('habits.schedules.weekly', { weekday: weekdays }) : weekdays;
};
