import { pickChangedFields } from './objects';

export const getAppendPosition = (subtasks) => (subtasks.at(-1)?.position ?? 0) + 1;

const getPositionBetween = (previous, next) => {
  if (!previous) return next.position - 1;
  if (!next) return previous.position + 1;

  return (previous.position + next.position) / 2;
};

const hasAscendingPositions = (subtasks) =>
  subtasks.every(
    (subtask, index) => index === 0 || subtasks[index - 1].position < subtask.position,
  );

/**
 * Changes the position of the moved subtask only, so that concurrent moves merge. All subtasks
 * are renumbered if positions collide, as they do after two devices append one each.
 */
export const moveSubtask = (subtasks, fromIndex, toIndex) => {
  if (fromIndex === toIndex) return subtasks;

  const others = subtasks.filter((_, index) => index !== fromIndex);
  const position = getPositionBetween(others[toIndex - 1], others[toIndex]);
  const moved = { ...subtasks[fromIndex], position };
  const reordered = [...others.slice(0, toIndex), moved, ...others.slice(toIndex)];
  if (hasAscendingPositions(reordered)) return reordered;

  return reordered.map((subtask, index) => ({ ...subtask, position: index + 1 }));
};

/** Returns the writes that turn `initialSubtasks` into `subtasks`, with changed fields only. */
export const diffSubtasks = (initialSubtasks, subtasks) => {
  const initialById = new Map(initialSubtasks.map((subtask) => [subtask.id, subtask]));
  const remainingIds = new Set(subtasks.map((subtask) => subtask.id));

  return {
    created: subtasks.filter(({ id }) => !initialById.has(id)),
    updated: subtasks
      .filter(({ id }) => initialById.has(id))
      .map(({ id, ...fields }) => ({ id, changes: pickChangedFields(initialById.get(id), fields) }))
      .filter(({ changes }) => Object.keys(changes).length > 0),
    deletedIds: [...initialById.keys()].filter((id) => !remainingIds.has(id)),
  };
};
