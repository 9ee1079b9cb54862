import { z } from 'zod';

import { EVERY_DAY, sortWeekdays } from './habitSchedule';
import { LIMITS } from '../constants/limits';

export const habitFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'habits.errors.titleRequired')
    .max(LIMITS.titleLength, 'habits.errors.titleTooLong'),
  daysOfWeek: z.array(z.number()).min(1, 'habits.errors.dayRequired'),
  reminderTime: z.string().nullable(),
  categoryId: z.string().nullable(),
});

/** `habit` is undefined for a new habit. */
export const toHabitFormValues = (habit) => ({
  title: habit?.title ?? '',
  daysOfWeek: sortWeekdays(habit?.daysOfWeek ?? EVERY_DAY),
  reminderTime: habit?.reminderTime ?? null,
  categoryId: habit?.categoryId ?? null,
});
