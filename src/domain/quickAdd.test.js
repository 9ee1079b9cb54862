import fc from 'fast-check';

import { getTimeContext } from './dates';
import { parseQuickAdd, removeTokens, splitByTokens } from './quickAdd';

const TUESDAY_MORNING = '2027-01-12T09:41:00.000Z';
const CONTEXT = { ...getTimeContext(TUESDAY_MORNING, 'UTC'), isDayFirst: true };

const parseFields = (text, context = CONTEXT) => parseQuickAdd(text, context).fields;

test('one line sets the title, date, block, priority and tags', () => {
  expect(parseFields('Renew passport friday 3pm !high #admin')).toEqual({
    title: 'Renew passport',
    priority: 'high',
    tags: ['admin'],
    dueDate: '2027-01-15',
    blockStart: '2027-01-15T15:00:00.000Z',
    blockEnd: '2027-01-15T15:30:00.000Z',
    estimateMin: 30,
  });
});

test.each([
  ['Pay rent on 1 feb', 'Pay rent', '2027-02-01'],
  ['Pay rent on the 1st', 'Pay rent', '2027-02-01'],
  ['Invoice by the 12TH #work', 'Invoice', '2027-01-12'],
  ['Report friday the 15th', 'Report', '2027-01-15'],
  ['Clean the 2nd floor tomorrow', 'Clean the 2nd floor', '2027-01-13'],
  ['Report by Friday', 'Report', '2027-01-15'],
  ['Report due 15/1', 'Report', '2027-01-15'],
  ['TOMORROW call the bank', 'call the bank', '2027-01-13'],
  ['Call the bank, tomorrow', 'Call the bank', '2027-01-13'],
  ['Follow up in 3 days', 'Follow up', '2027-01-15'],
  ['Mow the lawn sat #home', 'Mow the lawn', '2027-01-16'],
  ['Send Monday notes thursday', 'Send Monday notes', '2027-01-14'],
])('"%s" is "%s" due %s, without a block', (text, title, dueDate) => {
  const fields = parseFields(text);

  expect(fields).toMatchObject({ title, dueDate });
  expect(fields.blockStart).toBeUndefined();
});

test.each([
  ['Call at 3', '2027-01-12T15:00', '2027-01-12T15:30'],
  ['Flight tomorrow 05:30', '2027-01-13T05:30', '2027-01-13T06:00'],
  ['Gym 8am', '2027-01-13T08:00', '2027-01-13T08:30'],
  ['Lunch tomorrow 1-2pm', '2027-01-13T13:00', '2027-01-13T14:00'],
  ['Night shift 11pm to 1am', '2027-01-12T23:00', '2027-01-13T01:00'],
  ['Check the oven in 2 hours', '2027-01-12T11:41', '2027-01-12T12:11'],
  ['Webinar today 3pm EST', '2027-01-12T20:00', '2027-01-12T20:30'],
])('"%s" has a block from %s to %s', (text, start, end) => {
  expect(parseFields(text)).toMatchObject({
    blockStart: `${start}:00.000Z`,
    blockEnd: `${end}:00.000Z`,
  });
});

test.each([
  'Buy sun cream',
  'Buy 1/2 kg of flour',
  'March report',
  'Morning run',
  'Run for 30 minutes',
  'Book 2 days off',
  'Give it a second look',
  'Do it now',
  'Essay on 14 July 1789',
  'Photos from 9 November 1989',
  'Party on 1 May 9999',
  'Thaw in 99999999 years',
  'Review #42',
  'Learn C# basics',
  'Say hello!high five',
])('"%s" stays a plain title', (text) => {
  expect(parseQuickAdd(text, CONTEXT)).toMatchObject({ tokens: [], fields: { title: text } });
});

test.each([
  ['Pacific/Auckland', '2027-01-14', '2027-01-13T20:00:00.000Z'],
  ['America/Los_Angeles', '2027-01-13', '2027-01-13T17:00:00.000Z'],
])('"tomorrow 9am" is resolved in the timezone %s', (timezone, dueDate, blockStart) => {
  const context = getTimeContext('2027-01-12T20:00:00.000Z', timezone);

  expect(parseFields('Call tomorrow 9am', context)).toMatchObject({ dueDate, blockStart });
});

test('a time after a DST change keeps its wall time', () => {
  const context = getTimeContext(TUESDAY_MORNING, 'Europe/Berlin');

  expect(parseFields('Brunch 28 march 11am', context).blockStart).toBe('2027-03-28T09:00:00.000Z');
});

test('a numeric date follows the order of the locale', () => {
  expect(parseFields('Pay on 3/4').dueDate).toBe('2027-04-03');
  expect(parseFields('Pay on 3/4', { ...CONTEXT, isDayFirst: false }).dueDate).toBe('2027-03-04');
});

test('tags are lowercase and distinct, and hide the dates inside them', () => {
  expect(parseFields('Plan #Ärzte #ärzte #friday')).toEqual({
    title: 'Plan',
    priority: 'medium',
    tags: ['ärzte', 'friday'],
  });
});

test('a marker may stand between a date and its time', () => {
  expect(parseFields('Call friday !high 3pm')).toMatchObject({
    title: 'Call',
    blockStart: '2027-01-15T15:00:00.000Z',
  });
});

test('the last priority wins', () => {
  expect(parseFields('Plan !high !LOW')).toMatchObject({ title: 'Plan', priority: 'low' });
});

test('a repeat phrase starts on its first occurrence', () => {
  expect(parseFields('Stand-up every Monday at 9')).toMatchObject({
    title: 'Stand-up',
    recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO',
    recurrenceTimezone: 'UTC',
    dueDate: '2027-01-18',
    blockStart: '2027-01-18T09:00:00.000Z',
  });
});

test.each([
  ['weekday', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
  ['week', 'FREQ=WEEKLY;BYDAY=TU'],
  ['month', 'FREQ=MONTHLY;BYMONTHDAY=12'],
  ['year', 'FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=12'],
])('"every %s" sets the rule %s', (word, recurrenceRule) => {
  expect(parseFields(`Review every ${word} 11am`)).toMatchObject({
    title: 'Review',
    recurrenceRule,
  });
});

test.each([
  ['every mon', 'FREQ=WEEKLY;BYDAY=MO', '2027-01-18'],
  ['every Mon, Wed and Friday', 'FREQ=WEEKLY;BYDAY=MO,WE,FR', '2027-01-13'],
  ['every tues & thurs', 'FREQ=WEEKLY;BYDAY=TU,TH', '2027-01-12'],
  ['every weekend', 'FREQ=WEEKLY;BYDAY=SU,SA', '2027-01-16'],
  ['every other monday', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO', '2027-01-18'],
  ['every 3 days', 'FREQ=DAILY;INTERVAL=3', '2027-01-12'],
  ['every 2 months', 'FREQ=MONTHLY;INTERVAL=2;BYMONTHDAY=12', '2027-01-12'],
  ['every month on the 1st', 'FREQ=MONTHLY;BYMONTHDAY=1', '2027-02-01'],
])('"%s" sets the rule %s from %s', (phrase, recurrenceRule, dueDate) => {
  expect(parseFields(`Gym ${phrase}`)).toMatchObject({ title: 'Gym', recurrenceRule, dueDate });
});

test('a day of the month combines with a time', () => {
  expect(parseFields('Dentist on the 20th at 3pm')).toMatchObject({
    title: 'Dentist',
    blockStart: '2027-01-20T15:00:00.000Z',
  });
});

test('a daily repeat starts today', () => {
  expect(parseFields('Stretch every day').dueDate).toBe('2027-01-12');
});

test('a dismissed date phrase stays in the title', () => {
  const { fields } = parseQuickAdd('Watch Black Friday', CONTEXT, ['Friday']);

  expect(fields.title).toBe('Watch Black Friday');
  expect(fields.dueDate).toBeUndefined();
});

test('a pasted document is not searched for dates', () => {
  expect(parseQuickAdd('friday 3pm '.repeat(1000), CONTEXT).tokens).toEqual([]);
});

test('removeTokens leaves single spaces', () => {
  const text = 'Plan !high the trip';

  expect(removeTokens(text, parseQuickAdd(text, CONTEXT).tokens)).toBe('Plan the trip');
});

test('the highlighted parts always join to the typed text', () => {
  const word = fc.constantFrom(
    ...'call friday 3pm at on by !high #admin every day in 2 hours to , sat'.split(' '),
  );

  fc.assert(
    fc.property(fc.array(word, { maxLength: 8 }), (words) => {
      const text = words.join(' ');
      const parts = splitByTokens(text, parseQuickAdd(text, CONTEXT).tokens);

      expect(parts.map((part) => part.text).join('')).toBe(text);
    }),
    { seed: 8, numRuns: 500 },
  );
});
