import {
  eventFormSchema,
  getDefaultEventTimes,
  getEventChanges,
  moveFormStart,
  toEventFields,
  toEventFormValues,
} from './eventForm';

const TIMEZONE = 'Europe/Berlin';
const EVENT = {
  title: 'Design review',
  start: '2027-01-12T10:00:00.000Z',
  end: '2027-01-12T11:30:00.000Z',
  recurrenceRule: 'FREQ=WEEKLY;BYDAY=TU',
};
const initialValues = toEventFormValues(EVENT, TIMEZONE);

const setTimes = (changes) => ({ ...initialValues, times: { ...initialValues.times, ...changes } });
const listErrors = (values) =>
  eventFormSchema.safeParse(values).error?.issues.map(({ message }) => message) ?? [];
const getChanges = (values) => getEventChanges({ values, initialValues, timezone: TIMEZONE });

test('moving the start keeps the duration, also past midnight', () => {
  expect(moveFormStart(initialValues.times, { startMinute: 23 * 60 })).toMatchObject({
    endDate: '2027-01-13',
    endMinute: 30,
  });
});

test('moving the start can correct an end that was before it', () => {
  const { times } = setTimes({ endMinute: 600 });

  expect(moveFormStart(times, { startMinute: 540 })).toMatchObject({ endMinute: 600 });
});

test.each([
  ['an end before the start', setTimes({ endMinute: 600 }), 'endBeforeStart'],
  ['a blank title', { ...initialValues, title: '  ' }, 'titleRequired'],
  ['a title of 201 characters', { ...initialValues, title: 'a'.repeat(201) }, 'titleTooLong'],
  [
    'a repeat that ends before its first date',
    {
      ...initialValues,
      recurrence: {
        rule: 'FREQ=WEEKLY;BYDAY=FR;UNTIL=20270113T235959',
        isEdited: true,
        anchorDate: '2027-01-12',
      },
    },
    'noOccurrences',
  ],
])('%s is refused', (_, values, expectedError) => {
  expect(listErrors(values)).toEqual([`events.errors.${expectedError}`]);
});

test('an occurrence that was moved past the end of its series can be saved', () => {
  const recurrenceRule = 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270111T235959';

  expect(listErrors(toEventFormValues({ ...EVENT, recurrenceRule }, TIMEZONE))).toEqual([]);
});

test('an end equal to the start is accepted', () => {
  expect(listErrors(setTimes({ endMinute: 660 }))).toEqual([]);
});

test('an all-day event stores the UTC midnights of its dates', () => {
  expect(toEventFields(setTimes({ allDay: true, endDate: '2027-01-14' }), TIMEZONE)).toMatchObject({
    start: '2027-01-12T00:00:00.000Z',
    end: '2027-01-14T00:00:00.000Z',
  });
});

test('only changed fields are saved', () => {
  expect(getChanges({ ...initialValues, title: 'Review' })).toEqual({ title: 'Review' });
});

test('a changed date saves the times together and is no change of the rule', () => {
  expect(getChanges(setTimes({ startDate: '2027-01-13', endDate: '2027-01-13' }))).toEqual({
    start: '2027-01-13T10:00:00.000Z',
    end: '2027-01-13T11:30:00.000Z',
    allDay: false,
  });
});

test.each([
  ['2027-01-12', '2027-01-12T09:00:00.000Z'],
  ['2027-01-20', '2027-01-20T08:00:00.000Z'],
])('at 09:41 on 2027-01-12, a new event on %s starts at %s', (date, expectedStart) => {
  const now = '2027-01-12T08:41:00.000Z';

  expect(getDefaultEventTimes({ date, now, timezone: TIMEZONE }).start).toBe(expectedStart);
});
