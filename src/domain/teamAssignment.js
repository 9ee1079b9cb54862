export const RESPONSIBILITY_ROLES = ['responsible', 'reviewer', 'supporter'];

const NO_ASSIGNEE = { assigneeId: null, responsibilityRole: null };

/** Returns a task's team fields after it moves to `teamId`. An assignee belongs to one team. */
export const changeTeam = (fields, teamId) =>
  teamId === fields.teamId ? fields : { teamId, ...NO_ASSIGNEE };

/** Returns a task's team fields with `assigneeId`. Only an assignee has a responsibility role. */
export const changeAssignee = ({ teamId, responsibilityRole }, assigneeId) =>
  assigneeId === null
    ? { teamId, ...NO_ASSIGNEE }
    : { teamId, assigneeId, responsibilityRole: responsibilityRole ?? RESPONSIBILITY_ROLES[0] };
