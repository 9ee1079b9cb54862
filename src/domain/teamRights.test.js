import { getTaskRights, getTeamRights, isTeamReadOnly } from './teamRights';

const USER_ID = 'user';
const TASKS = {
  created: { teamId: 'team', ownerId: USER_ID, assigneeId: null },
  assigned: { teamId: 'team', ownerId: 'other user', assigneeId: 'membership' },
  unrelated: { teamId: 'team', ownerId: 'other user', assigneeId: 'other membership' },
};

const buildMembership = (role, status = 'active') => ({ id: 'membership', role, status });

const listGranted = (rights) => Object.keys(rights).filter((name) => rights[name]);

const listTaskRights = (options) =>
  listGranted(getTaskRights({ userId: USER_ID, isReadOnly: false, ...options }));

test.each([
  ['owner', 'created', ['canEdit', 'canDelete', 'canChangeStatus', 'canMoveOut']],
  ['owner', 'unrelated', ['canEdit', 'canDelete', 'canChangeStatus']],
  ['editor', 'created', ['canEdit', 'canDelete', 'canChangeStatus', 'canMoveOut']],
  ['editor', 'unrelated', ['canEdit', 'canChangeStatus']],
  ['member', 'assigned', ['canChangeStatus']],
  ['member', 'created', []],
  ['member', 'unrelated', []],
])('role %s on a task that is %s has %j', (role, taskName, expectedRights) => {
  const rights = listTaskRights({ task: TASKS[taskName], membership: buildMembership(role) });

  expect(rights).toEqual(expectedRights);
});

test('a personal task grants every right', () => {
  expect(listTaskRights({ task: { teamId: null } })).toHaveLength(4);
});

test.each([
  ['an invitee', buildMembership('editor', 'invited')],
  ['a removed member', buildMembership('editor', 'removed')],
  ['a non-member', undefined],
])('%s has no task rights', (_name, membership) => {
  expect(listTaskRights({ task: TASKS.assigned, membership })).toEqual([]);
});

test('a read-only team grants its owner no task rights', () => {
  const membership = buildMembership('owner');

  expect(listTaskRights({ task: TASKS.created, membership, isReadOnly: true })).toEqual([]);
});

test.each([
  ['owner', ['isOwner', 'canManage', 'canCreateTasks', 'canComment']],
  ['editor', ['canCreateTasks', 'canComment']],
  ['member', ['canComment']],
])('role %s has the team rights %j', (role, expectedRights) => {
  const rights = getTeamRights({ membership: buildMembership(role), isReadOnly: false });

  expect(listGranted(rights)).toEqual(expectedRights);
});

test.each([
  [null, false],
  ['2027-01-13T00:00:00.000Z', false],
  ['2027-01-11T00:00:00.000Z', true],
])('on 12 January, writableUntil=%s gives isTeamReadOnly=%s', (writableUntil, expected) => {
  expect(isTeamReadOnly({ writableUntil }, '2027-01-12T09:00:00.000Z')).toBe(expected);
});
