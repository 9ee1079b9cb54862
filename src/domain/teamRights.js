const ALL_TASK_RIGHTS = { canEdit: true, canDelete: true, canChangeStatus: true, canMoveOut: true };

const NO_TASK_RIGHTS = {
  canEdit: false,
  canDelete: false,
  canChangeStatus: false,
  canMoveOut: false,
};

/** A team past the owner's plan limit can be read but not changed. */
export const isTeamReadOnly = (team, now) =>
  Boolean(team.writableUntil) && now >= team.writableUntil;

/**
 * Returns what the user may do in a team. `membership` is the user's own teamMember record.
 * The server enforces the same rules; these only decide which controls are shown.
 */
export const getTeamRights = ({ membership, isReadOnly }) => {
  const role = membership?.status === 'active' ? membership.role : null;
  const isWritable = role !== null && !isReadOnly;

  return {
    isOwner: role === 'owner',
    canManage: isWritable && role === 'owner',
    canCreateTasks: isWritable && role !== 'member',
    canComment: isWritable,
  };
};

/** Returns what the user may do with `task`. `canChangeStatus` covers completing its subtasks. */
export const getTaskRights = ({ task, userId, membership, isReadOnly }) => {
  if (!task.teamId) return ALL_TASK_RIGHTS;

  const { isOwner, canCreateTasks, canComment } = getTeamRights({ membership, isReadOnly });
  if (!canComment) return NO_TASK_RIGHTS;

  const isCreator = task.ownerId === userId;
  return {
    canEdit: canCreateTasks,
    canDelete: isOwner || (canCreateTasks && isCreator),
    canChangeStatus: canCreateTasks || task.assigneeId === membership.id,
    canMoveOut: canCreateTasks && isCreator,
  };
};
