import fc from 'fast-check';

import { addMinutes, countMinutesBetween } from './dates';
import { BREAK_MINUTES, findFreeSlot, planDay } from './dayPlan';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 300 };
const PRIORITIES = ['high', 'medium', 'low'];

const toTestInstant = (time) => `2027-01-12T${time}:00.000Z`;
const buildRange = (start, end) => ({ start: toTestInstant(start), end: toTestInstant(end) });
const buildTask = (id, fields) => ({
  id,
  priority: 'medium',
  dueDate: '2027-01-12',
  estimateMin: 30,
  ...fields,
});
const planMorning = (input) =>
  planDay({
    busyRanges: [],
    range: buildRange('09:00', '12:00'),
    now: toTestInstant('08:00'),
    ...input,
  });
const listProposedIds = ({ proposals }) => proposals.map(({ task }) => task.id);

describe('planDay', () => {
  test('orders tasks by priority, then by due date', () => {
    const tasks = [
      buildTask('low', { priority: 'low', dueDate: '2027-01-01' }),
      buildTask('medium'),
      buildTask('overdue', { dueDate: '2027-01-10' }),
      buildTask('high', { priority: 'high' }),
    ];

    expect(listProposedIds(planMorning({ tasks }))).toEqual(['high', 'overdue', 'medium', 'low']);
  });

  test('leaves a break between consecutive tasks', () => {
    const { proposals } = planMorning({ tasks: [buildTask('first'), buildTask('second')] });

    expect(proposals).toMatchObject([buildRange('09:00', '09:30'), buildRange('09:35', '10:05')]);
  });

  test('starts at the next 5-minute mark after now', () => {
    const { proposals } = planMorning({ tasks: [buildTask('task')], now: toTestInstant('09:41') });

    expect(proposals).toMatchObject([buildRange('09:45', '10:15')]);
  });

  test('fills a gap of exactly the estimate', () => {
    const busyRanges = [buildRange('08:00', '10:00'), buildRange('10:30', '13:00')];
    const { proposals } = planMorning({ tasks: [buildTask('task')], busyRanges });

    expect(proposals).toMatchObject([buildRange('10:00', '10:30')]);
  });

  test('reports a task that does not fit and still places shorter ones', () => {
    const longTask = buildTask('long', { priority: 'high', estimateMin: 240 });
    const plan = planMorning({ tasks: [longTask, buildTask('short')] });

    expect(plan.unplacedTasks).toEqual([longTask]);
    expect(listProposedIds(plan)).toEqual(['short']);
  });

  test('moves a short task to a later gap to make room for a long one', () => {
    const tasks = [
      buildTask('short', { priority: 'high' }),
      buildTask('long', { estimateMin: 60 }),
      buildTask('low', { priority: 'low' }),
    ];
    const plan = planMorning({ tasks, busyRanges: [buildRange('10:00', '11:30')] });

    expect(listProposedIds(plan)).toEqual(['long', 'short']);
  });

  test('places nothing once the end time has passed', () => {
    const plan = planMorning({ tasks: [buildTask('task')], now: toTestInstant('12:30') });

    expect(plan.proposals).toEqual([]);
  });
});

describe('planDay properties', () => {
  const instantArbitrary = fc.nat(1439).map((minute) => addMinutes(toTestInstant('00:00'), minute));
  const taskArbitrary = fc.record({
    id: fc.uuid(),
    priority: fc.constantFrom(...PRIORITIES),
    dueDate: fc.constantFrom('2027-01-03', '2027-01-11', '2027-01-12'),
    estimateMin: fc.integer({ min: 5, max: 180 }),
  });
  const busyRangeArbitrary = fc
    .tuple(instantArbitrary, fc.nat(150))
    .map(([start, durationMin]) => ({ start, end: addMinutes(start, durationMin) }));
  const inputArbitrary = fc.record({
    tasks: fc.array(taskArbitrary, { maxLength: 16, size: 'max' }),
    busyRanges: fc.array(busyRangeArbitrary),
    range: fc.constantFrom(buildRange('07:00', '23:00'), buildRange('09:00', '17:30')),
    now: instantArbitrary,
  });

  const overlapsRange = (first, second) => first.start < second.end && second.start < first.end;
  const assertProperty = (check) =>
    fc.assert(
      fc.property(inputArbitrary, (input) => check(planDay(input), input)),
      PROPERTY_OPTIONS,
    );

  test('a plan never overlaps an event, a block or itself', () => {
    assertProperty(({ proposals }, { busyRanges }) =>
      proposals.every((proposal, index) =>
        [...busyRanges, ...proposals.slice(index + 1)].every(
          (other) => !overlapsRange(proposal, other),
        ),
      ),
    );
  });

  test('a plan never starts in the past or leaves its range', () => {
    assertProperty(({ proposals }, { now, range }) =>
      proposals.every(({ start, end }) => start >= now && start >= range.start && end <= range.end),
    );
  });

  test('every task is proposed at its estimate or reported as unplaced', () => {
    assertProperty(({ proposals, unplacedTasks }, { tasks }) => {
      const placedTasks = proposals
        .filter(({ task, start, end }) => countMinutesBetween(start, end) === task.estimateMin)
        .map(({ task }) => task);

      expect(new Set([...placedTasks, ...unplacedTasks])).toEqual(new Set(tasks));
    });
  });

  test('tasks of lower priority never decide whether a task is left out', () => {
    assertProperty(({ unplacedTasks }, input) => {
      for (const includedPriorities of [['high'], ['high', 'medium']]) {
        const isIncluded = (task) => includedPriorities.includes(task.priority);
        const reducedPlan = planDay({ ...input, tasks: input.tasks.filter(isIncluded) });

        expect(unplacedTasks.filter(isIncluded)).toEqual(reducedPlan.unplacedTasks);
      }
    });
  });

  test('a task that is left out is longer than every proposed task of lower priority', () => {
    const getRank = (task) => PRIORITIES.indexOf(task.priority);

    assertProperty(({ proposals, unplacedTasks }) =>
      unplacedTasks.every((unplacedTask) =>
        proposals
          .filter(({ task }) => getRank(task) > getRank(unplacedTask))
          .every(({ task }) => task.estimateMin < unplacedTask.estimateMin),
      ),
    );
  });

  test('consecutive proposals are a break apart unless an event separates them', () => {
    assertProperty(({ proposals }, { busyRanges }) =>
      proposals.slice(1).every(({ start }, index) => {
        const previousEnd = proposals[index].end;
        const isSeparated = busyRanges.some(
          (busy) => busy.start >= previousEnd && busy.end <= start,
        );

        return isSeparated || countMinutesBetween(previousEnd, start) >= BREAK_MINUTES;
      }),
    );
  });
});

describe('findFreeSlot', () => {
  const range = buildRange('09:00', '12:00');

  test('skips gaps that are too short', () => {
    const busyRanges = [buildRange('09:15', '10:00')];

    expect(findFreeSlot({ range, busyRanges, durationMin: 30 })).toEqual(
      buildRange('10:00', '10:30'),
    );
  });

  test('returns null when no gap is long enough', () => {
    expect(findFreeSlot({ range, busyRanges: [], durationMin: 240 })).toBeNull();
  });
});
