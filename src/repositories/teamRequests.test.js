import { v5 as uuidv5 } from 'uuid';

import { listOldestOutboxRows } from './outbox';
import {
  createTeam,
  deleteTeam,
  inviteMember,
  removeMember,
  transferOwnership,
} from './teamRequests';
import { listTeamRecords } from './teams';
import { buildTeamDirectory } from '../domain/teamDirectory';
import { insertTeam } from '../testing/teamFixtures';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

const NOW = '2027-01-12T09:00:00.000Z';
const NEW_TEAM = { name: 'Book Club', colour: 'orange', memberLimit: 5 };

const runRequest = (database, request, variables) =>
  database.write((transaction) => request(transaction, variables, { now: NOW }));

const listTeams = async (database) => {
  const records = await listTeamRecords(database);
  return buildTeamDirectory({ ...records, userId: database.userId, now: NOW }).teams;
};

test('a new team is usable at once, with the member id that the server will derive', async () => {
  const database = await createTestDatabase();

  const teamId = await runRequest(database, createTeam, NEW_TEAM);

  const [team] = await listTeams(database);
  expect(team.rights.canManage).toBe(true);
  expect(team.membership.id).toBe(uuidv5(database.userId, teamId));
});

test('a team, its task and an invitation queue in the order in which they were made', async () => {
  const database = await createTestDatabase();

  const teamId = await runRequest(database, createTeam, NEW_TEAM);
  await insertRecord(database, 'task', { title: 'Pick a book', teamId });
  await runRequest(database, inviteMember, { teamId, email: 'tom@example.com', role: 'member' });

  const rows = await listOldestOutboxRows(database, 10);
  expect([...new Set(rows.map((row) => row.operation))]).toEqual([
    'teams.createTeam',
    'sync.change',
    'teams.inviteMember',
  ]);
});

test('transferOwnership leaves exactly one owner', async () => {
  const database = await createTestDatabase();
  const { team, membership, teammate } = await insertTeam(database);
  const variables = { teamId: team.id, memberId: teammate.id, ownerMemberId: membership.id };

  await runRequest(database, transferOwnership, variables);

  const [{ members, ownerId }] = await listTeams(database);
  expect(ownerId).toBe(teammate.userId);
  expect(members).toMatchObject([
    { id: teammate.id, role: 'owner' },
    { id: membership.id, role: 'editor' },
  ]);
});

test('a team disappears as soon as the user leaves it', async () => {
  const database = await createTestDatabase();
  const { team, membership } = await insertTeam(database, { role: 'member' });

  await runRequest(database, removeMember, { teamId: team.id, memberId: membership.id });

  expect(await listTeams(database)).toEqual([]);
});

test('a team disappears as soon as its owner deletes it', async () => {
  const database = await createTestDatabase();
  const { team, membership } = await insertTeam(database);

  await runRequest(database, deleteTeam, { teamId: team.id, ownerMemberId: membership.id });

  expect(await listTeams(database)).toEqual([]);
});
