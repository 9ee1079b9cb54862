/** Returns "Monday done, Tuesday missed" for screen readers. */
export const describeHabitDays = (days, { t, formatWeekday }) =>
  days
    .map(
      ({ weekday, status }) =>
        `${formatWeekday(weekday, 'long')} ${t(`habits.statuses.${status}`)}`,
    )
    .join(', ');
