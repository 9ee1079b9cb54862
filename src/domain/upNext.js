import { getStartDate } from './eventTimes';
import { compareStrings } from './text';

/** Sorts by date; an all-day event follows the timed ones, which the user has to attend. */
const getSortKey = (occurrence, { today, timezone }) => {
  const startDate = getStartDate(occurrence, timezone);
  const date = startDate < today ? today : startDate;

  return `${date} ${Number(occurrence.allDay)} ${occurrence.start}`;
};

/** Returns the first `limit` of `occurrences` (from `today` on) that have not ended at `now`. */
export const selectUpNext = (occurrences, { now, today, timezone, limit }) =>
  occurrences
    .filter(({ start, end, allDay }) => allDay || end > now || start >= now)
    .map((occurrence) => ({ occurrence, sortKey: getSortKey(occurrence, { today, timezone }) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .slice(0, limit)
    .map(({ occurrence }) => occurrence);
