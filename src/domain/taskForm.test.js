import { diffFormValues, fromFormValues, taskSchema, toFormValues } from './taskForm';
import { changeDueDate } from './taskSchedule';

const INITIAL_VALUES = toFormValues({
  title: 'Report',
  dueDate: '2027-01-12',
  blockStart: '2027-01-12T10:00:00.000Z',
  blockEnd: '2027-01-12T11:00:00.000Z',
});

const listErrors = (changes) =>
  taskSchema
    .safeParse({ ...INITIAL_VALUES, ...changes })
    .error?.issues.map(({ message }) => message);

const getChanges = (changes) =>
  diffFormValues(INITIAL_VALUES, { ...INITIAL_VALUES, ...changes }, 'UTC').changes;

test.each([
  ['titleRequired', { title: '   ' }],
  ['titleTooLong', { title: 'a'.repeat(201) }],
  ['notesTooLong', { notes: 'a'.repeat(10_001) }],
  ['blockTooShort', { blockEnd: '2027-01-12T10:03:00.000Z' }],
  ['subtaskTooLong', { subtasks: [{ title: 'a'.repeat(201) }] }],
  ['tagTooLong', { tagDraft: 'a'.repeat(41) }],
  ['tooManyTags', { tags: [...'abcdefghijklmnopqrst'], tagDraft: 'u' }],
])('the schema reports %s', (errorName, changes) => {
  expect(listErrors(changes)).toEqual([`tasks.errors.${errorName}`]);
});

test('a block of five minutes is valid', () => {
  expect(listErrors({ blockEnd: '2027-01-12T10:05:00.000Z' })).toBeUndefined();
});

test('a missing title does not hide the error of the block', () => {
  expect(listErrors({ title: '', blockEnd: '2027-01-12T10:03:00.000Z' })).toHaveLength(2);
});

test('text left in the tag input is saved as tags', () => {
  const { fields } = fromFormValues({ ...INITIAL_VALUES, tags: ['home'], tagDraft: '#Home, DIY' });

  expect(fields.tags).toEqual(['home', 'diy']);
});

test('an untitled subtask is not saved', () => {
  expect(fromFormValues({ ...INITIAL_VALUES, subtasks: [{ title: ' ' }] }).subtasks).toEqual([]);
});

test('the changes hold only the edited field', () => {
  expect(getChanges({ notes: 'Ask for the figures' })).toEqual({ notes: 'Ask for the figures' });
});

test('a block that followed the due date is not among the changes', () => {
  const changes = changeDueDate(INITIAL_VALUES, '2027-01-14', { timezone: 'UTC' });

  expect(getChanges(changes)).toEqual({ dueDate: '2027-01-14' });
});

test('an edited block is sent with both its ends', () => {
  const blockEnd = '2027-01-12T12:00:00.000Z';

  expect(getChanges({ blockEnd })).toEqual({ blockStart: INITIAL_VALUES.blockStart, blockEnd });
});

test('a new assignee is sent with the team that it belongs to', () => {
  const initialValues = { ...INITIAL_VALUES, teamId: 'team' };
  const { changes } = diffFormValues(
    initialValues,
    { ...initialValues, assigneeId: 'member' },
    'UTC',
  );

  expect(changes).toEqual({ teamId: 'team', assigneeId: 'member', responsibilityRole: null });
});
