/** The focus timer, as pure functions of a stored session and `now`. Nothing here counts ticks. */
import { addMilliseconds, MS_PER_SECOND } from './dates';
import { clampNumber, padTwoDigits } from './numbers';

const SECONDS_PER_MINUTE = 60;

/** A session that is reset sooner than this is deleted, and a longer one is kept as abandoned. */
const MIN_ABANDONED_SEC = 60;

const countSecondsBetween = (start, end) => (Date.parse(end) - Date.parse(start)) / MS_PER_SECOND;

export const getPlannedSec = ({ plannedMin }) => plannedMin * SECONDS_PER_MINUTE;

/** For a running or paused session. Paused time does not count. */
const getElapsedSec = (session, now) => {
  const elapsedSec = countSecondsBetween(session.startedAt, session.pausedAt ?? now);
  return clampNumber(elapsedSec - session.pausedSec, 0, getPlannedSec(session));
};

export const getRemainingSec = (session, now) =>
  Math.ceil(getPlannedSec(session) - getElapsedSec(session, now));

/** For a running session. */
export const getEndTime = (session) =>
  addMilliseconds(session.startedAt, (getPlannedSec(session) + session.pausedSec) * MS_PER_SECOND);

export const hasElapsed = (session, now) =>
  session.state === 'running' && now >= getEndTime(session);

/**
 * Returns the fields that `action` ('pause', 'resume', 'reset' or 'settle') changes, or null if
 * the session is to be deleted. A session whose time ran out is finished whatever the action.
 */
export const getFocusTransition = (session, action, now) => {
  if (hasElapsed(session, now)) return { state: 'finished', actualSec: getPlannedSec(session) };

  const { state, pausedAt, pausedSec } = session;
  const actualSec = Math.floor(getElapsedSec(session, now));

  if (action === 'pause' && state === 'running')
    return { state: 'paused', pausedAt: now, actualSec };

  if (action === 'resume' && state === 'paused') {
    const pauseLengthSec = Math.max(Math.round(countSecondsBetween(pausedAt, now)), 0);
    return { state: 'running', pausedAt: null, pausedSec: pausedSec + pauseLengthSec };
  }

  if (action === 'reset' && (state === 'running' || state === 'paused')) {
    return actualSec < MIN_ABANDONED_SEC ? null : { state: 'abandoned', pausedAt: null, actualSec };
  }
  return {};
};

/** Returns "25:00". Minutes may exceed 59. */
export const formatCountdown = (totalSec) => {
  const minutes = Math.floor(totalSec / SECONDS_PER_MINUTE);
  const seconds = totalSec % SECONDS_PER_MINUTE;
  return `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
};
