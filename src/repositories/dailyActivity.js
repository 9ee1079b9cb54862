import { MY_TASK_CONDITION } from './teams';
import { getDayRange } from '../domain/dates';

/** Each subquery is one index range scan per day. A running or paused session is not counted. */
const SELECT_ACTIVITY_SQL = `
  WITH day AS (
    SELECT value ->> 'date' AS date, value ->> 'start' AS start_at, value ->> 'end' AS end_at
    FROM json_each(?)
  )
  SELECT
    day.date,
    (
      SELECT count(*) FROM task
      WHERE deleted_at IS NULL AND completed_at >= day.start_at AND completed_at < day.end_at
        AND ${MY_TASK_CONDITION}
    ) AS taskCount,
    (
      SELECT coalesce(sum(amount_ml), 0) FROM water_log
      WHERE deleted_at IS NULL AND logged_at >= day.start_at AND logged_at < day.end_at
    ) AS waterMl,
    count(session.id) AS sessionCount,
    coalesce(sum(session.actual_sec), 0) AS focusSec
  FROM day
  LEFT JOIN focus_session AS session
    ON session.deleted_at IS NULL AND session.state IN ('finished', 'abandoned')
    AND session.started_at >= day.start_at AND session.started_at < day.end_at
  GROUP BY day.date
  ORDER BY day.date`;

/** Returns `{ date, taskCount, waterMl, sessionCount, focusSec }` for each of `dates`. */
export const listDailyActivity = (source, { dates, timezone }) => {
  const dayRanges = dates.map((date) => ({ date, ...getDayRange(date, timezone) }));
  return source.selectRows(SELECT_ACTIVITY_SQL, [JSON.stringify(dayRanges)]);
};
