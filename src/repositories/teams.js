import { selectRecords } from './records';
import { buildTeamDirectory } from '../domain/teamDirectory';

/** The database holds one `user` row: the signed-in user. */
export const MY_MEMBER_IDS_SQL = `
  SELECT id FROM team_member WHERE user_id = (SELECT id FROM user) AND status = 'active'`;

/** SQL condition on the table `task`: a personal task, or a team task assigned to the user. */
export const MY_TASK_CONDITION = `(task.team_id IS NULL OR task.assignee_id IN (${MY_MEMBER_IDS_SQL}))`;

/** Returns the input of buildTeamDirectory, with the oldest team first. */
export const listTeamRecords = async (source) => {
  const teams = await selectRecords(
    source,
    'SELECT data FROM team WHERE deleted_at IS NULL ORDER BY created_at, id',
  );
  const members = await selectRecords(
    source,
    'SELECT data FROM team_member WHERE deleted_at IS NULL ORDER BY id',
  );

  return { teams, members };
};

/** Returns a function from a task to the user's rights on it. */
export const loadTaskRights = async (source, now) => {
  const records = await listTeamRecords(source);
  return buildTeamDirectory({ ...records, userId: source.userId, now }).getRights;
};
