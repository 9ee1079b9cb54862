import { addDays, DAYS_PER_WEEK, getWeekStart } from './dates';

/** The entry of `teamIds` that matches tasks without a team. */
export const PERSONAL_TEAM_ID = 'personal';

export const DUE_PRESETS = ['any', 'today', 'week', 'range'];

/** The values of one list are alternatives; different filters must all match. */
export const NO_FILTERS = {
  priorities: [],
  statuses: [],
  teamIds: [],
  assigneeIds: [],
  tags: [],
  duePreset: 'any',
  dueFrom: null,
  dueTo: null,
};

/** Counts the sections of the filter sheet that restrict the list. */
export const countActiveFilters = ({
  priorities,
  statuses,
  teamIds,
  assigneeIds,
  tags,
  duePreset,
}) =>
  [priorities, statuses, teamIds, assigneeIds, tags].filter((values) => values.length > 0).length +
  Number(duePreset !== 'any');

/** Returns the inclusive `{ firstDate, lastDate }` that `filters` select, or null for any date. */
export const getDueRange = ({ duePreset, dueFrom, dueTo }, { today, firstWeekday }) => {
  if (duePreset === 'any') return null;
  if (duePreset === 'today') return { firstDate: today, lastDate: today };
  if (duePreset === 'range') return { firstDate: dueFrom, lastDate: dueTo };

  const firstDate = getWeekStart(today, firstWeekday);
  return { firstDate, lastDate: addDays(firstDate, DAYS_PER_WEEK - 1) };
};

export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
