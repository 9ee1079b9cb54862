import { randomUUID } from 'node:crypto';

import { insertServerRecord } from './testDatabase';
import { RECORD_TYPES } from '../repositories/recordTypes';

const insertMember = (database, team, fields) =>
  insertServerRecord(database, 'teamMember', {
    teamId: team.id,
    userId: randomUUID(),
    inviteEmail: 'jonas@example.com',
    displayName: 'Jonas Weber',
    avatarUrl: null,
    role: 'editor',
    status: 'active',
    ...fields,
  });

/** Stores a pulled team of two: the user, with `role`, and a teammate who is otherwise its owner. */
export const insertTeam = async (database, { role = 'owner', ...fields } = {}) => {
  const isOwner = role === 'owner';
  const teammateUserId = randomUUID();
  const team = await insertServerRecord(database, 'team', {
    name: 'Website Relaunch',
    colour: 'violet',
    ownerId: isOwner ? database.userId : teammateUserId,
    memberLimit: 5,
    writableUntil: null,
    ...fields,
  });
  const membership = await insertMember(database, team, {
    userId: database.userId,
    inviteEmail: 'maya@example.com',
    displayName: 'Maya Lindqvist',
    role,
  });
  const teammate = await insertMember(database, team, {
    userId: teammateUserId,
    role: isOwner ? 'editor' : 'owner',
  });

  return { team, membership, teammate };
};

/** Stores a pulled task that the team's owner created. */
export const insertTeamTask = (database, team, fields) =>
  insertServerRecord(database, 'task', {
    ...RECORD_TYPES.task.defaults,
    title: 'Build pricing page',
    teamId: team.id,
    ownerId: team.ownerId,
    assignedById: null,
    assignedAt: null,
    ...fields,
  });

export const insertComment = (database, task, fields) =>
  insertServerRecord(database, 'taskComment', {
    taskId: task.id,
    text: 'Looks good to me',
    ...fields,
  });

/** Fixed ids, for a route's params, which are needed before the records are stored. */
export const TEAM_ID = '22222222-2222-4222-8222-222222222222';
export const TEAM_TASK_ID = '33333333-3333-4333-8333-333333333333';
