import { z } from 'zod';

import { countMinutesBetween } from './dates';
import { listChangedFields, pickFields } from './objects';
import { diffSubtasks } from './subtasks';
import { mergeTags, parseTags } from './tags';
import { addImpliedChanges, DEFAULT_ESTIMATE_MIN, NO_BLOCK } from './tasks';
import { LIMITS } from '../constants/limits';

const DEFAULT_FIELDS = {
  title: '',
  notes: null,
  priority: 'medium',
  status: 'todo',
  dueDate: null,
  ...NO_BLOCK,
  reminderMin: null,
  estimateMin: DEFAULT_ESTIMATE_MIN,
  recurrenceRule: null,
  recurrenceTimezone: null,
  tags: [],
  teamId: null,
  assigneeId: null,
  responsibilityRole: null,
};
const FIELD_NAMES = Object.keys(DEFAULT_FIELDS);
const SUBTASK_FIELD_NAMES = ['id', 'title', 'isDone', 'position'];
const BLOCK_FIELD_NAMES = Object.keys(NO_BLOCK);

/** Fields that are valid only in combination, so one is never saved without the others. */
const FIELD_GROUPS = [
  ['recurrenceRule', 'recurrenceTimezone'],
  ['teamId', 'assigneeId', 'responsibilityRole'],
];

const listAllTags = ({ tags, tagDraft = '' }) => mergeTags(tags, parseTags(tagDraft));

const isBlockLongEnough = ({ blockStart, blockEnd }) =>
  !blockStart || countMinutesBetween(blockStart, blockEnd) >= LIMITS.minBlockMinutes;

const hasValidTagCount = (values) => listAllTags(values).length <= LIMITS.tagCount;

const hasValidTagLengths = (values) =>
  listAllTags(values).every((tag) => tag.length <= LIMITS.tagLength);

const hasValidSubtaskTitles = ({ subtasks = [] }) =>
  subtasks.every(({ title }) => title.trim().length <= LIMITS.titleLength);

/** Validates the editor's values and the fields of Quick add. Pickers constrain the rest. */
export const taskSchema = z
  .looseObject({
    title: z
      .string()
      .trim()
      .min(1, 'tasks.errors.titleRequired')
      .max(LIMITS.titleLength, 'tasks.errors.titleTooLong'),
    notes: z.string().max(LIMITS.notesLength, 'tasks.errors.notesTooLong').optional(),
  })
  .refine(isBlockLongEnough, { path: ['blockEnd'], error: 'tasks.errors.blockTooShort' })
  .refine(hasValidSubtaskTitles, { path: ['subtasks'], error: 'tasks.errors.subtaskTooLong' })
  .refine(hasValidTagCount, { path: ['tagDraft'], error: 'tasks.errors.tooManyTags' })
  .refine(hasValidTagLengths, { path: ['tagDraft'], error: 'tasks.errors.tagTooLong' });

/** `task` may be partial. `tagDraft` is the text still in the tag input, which Save includes. */
export const toFormValues = (task, subtasks = []) => ({
  ...pickFields({ ...DEFAULT_FIELDS, ...task }, FIELD_NAMES),
  notes: task.notes ?? '',
  tagDraft: '',
  subtasks: subtasks.map((subtask) => pickFields(subtask, SUBTASK_FIELD_NAMES)),
});

/** Returns the task `fields` and `subtasks` of form `values`, without untitled subtasks. */
export const fromFormValues = (values) => ({
  fields: {
    ...pickFields(values, FIELD_NAMES),
    title: values.title.trim(),
    notes: values.notes.trim() || null,
    tags: listAllTags(values),
  },
  subtasks: values.subtasks
    .map((subtask) => ({ ...subtask, title: subtask.title.trim() }))
    .filter(({ title }) => title !== ''),
});

/** A block that merely followed the due date is left for editTask to move. */
const diffBlock = (initialFields, fields, timezone) => {
  const implied = addImpliedChanges(initialFields, { dueDate: fields.dueDate }, { timezone });
  const block = pickFields(fields, BLOCK_FIELD_NAMES);

  return listChangedFields({ ...initialFields, ...implied }, block).length > 0 ? block : {};
};

const diffFields = (initialFields, fields) => {
  const changedNames = listChangedFields(initialFields, fields);
  const changedGroups = FIELD_GROUPS.filter((group) =>
    group.some((name) => changedNames.includes(name)),
  );
  const names = [...changedNames, ...changedGroups.flat()];

  return pickFields(
    fields,
    names.filter((name) => !BLOCK_FIELD_NAMES.includes(name)),
  );
};

/** Returns only what the user changed, so that saving keeps edits from another device. */
export const diffFormValues = (initialValues, values, timezone) => {
  const initial = fromFormValues(initialValues);
  const { fields, subtasks } = fromFormValues(values);

  return {
    changes: {
      ...diffFields(initial.fields, fields),
      ...diffBlock(initial.fields, fields, timezone),
    },
    subtaskChanges: diffSubtasks(initial.subtasks, subtasks),
  };
};
