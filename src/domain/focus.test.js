import { getEndTime, getFocusTransition, getRemainingSec } from './focus';

const toTestInstant = (time) => `2027-03-10T${time}.000Z`;

const RUNNING_SESSION = {
  state: 'running',
  plannedMin: 25,
  startedAt: toTestInstant('10:00:00'),
  pausedAt: null,
  pausedSec: 0,
  actualSec: 0,
};

const applyAction = (session, action, time) => ({
  ...session,
  ...getFocusTransition(session, action, toTestInstant(time)),
});

const PAUSED_SESSION = applyAction(RUNNING_SESSION, 'pause', '10:05:00');
const RESUMED_SESSION = applyAction(PAUSED_SESSION, 'resume', '10:08:00');

test('a pause of three minutes moves the end by three minutes', () => {
  expect(getEndTime(RESUMED_SESSION)).toBe(toTestInstant('10:28:00'));
});

test('paused time is not part of actualSec', () => {
  expect(applyAction(RESUMED_SESSION, 'settle', '10:28:00')).toMatchObject({
    state: 'finished',
    actualSec: 1500,
  });
});

test('a paused session does not count down', () => {
  expect(getRemainingSec(PAUSED_SESSION, toTestInstant('15:00:00'))).toBe(1200);
});

test('a reset before 60 seconds deletes the session', () => {
  expect(getFocusTransition(RUNNING_SESSION, 'reset', toTestInstant('10:00:59'))).toBeNull();
});

test('a reset at 60 seconds abandons the session', () => {
  expect(applyAction(RUNNING_SESSION, 'reset', '10:01:00')).toMatchObject({
    state: 'abandoned',
    actualSec: 60,
  });
});

test('a pause after the end finishes the session', () => {
  expect(applyAction(RUNNING_SESSION, 'pause', '10:30:00').state).toBe('finished');
});

test('a session from a phone with a fast clock shows at most its planned length', () => {
  expect(getRemainingSec(RUNNING_SESSION, toTestInstant('09:58:00'))).toBe(1500);
});
