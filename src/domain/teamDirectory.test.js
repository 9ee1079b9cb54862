import { buildTeamDirectory, findAssignee, findMemberByUserId, listPeople } from './teamDirectory';

const buildMember = (teamId, name, fields) => ({
  id: `${name} in ${teamId}`,
  teamId,
  userId: name,
  inviteEmail: `${name}@example.com`,
  role: 'member',
  status: 'active',
  ...fields,
});

const directory = buildTeamDirectory({
  userId: 'maya',
  now: '2027-01-12T09:00:00.000Z',
  teams: [{ id: 'work' }, { id: 'club' }, { id: 'former' }],
  members: [
    buildMember('work', 'amara', { userId: null, role: 'editor', status: 'invited' }),
    buildMember('work', 'maya'),
    buildMember('work', 'sofia', { role: 'owner' }),
    buildMember('work', 'leo', { status: 'removed' }),
    buildMember('club', 'maya', { role: 'owner' }),
    buildMember('former', 'maya', { status: 'removed' }),
  ],
});

test('the directory omits a team that the user has left', () => {
  expect(directory.teams.map((team) => team.id)).toEqual(['work', 'club']);
});

test('members are listed by role, with invitees last and without removed members', () => {
  const memberIds = directory.teamsById.work.members.map((member) => member.id);

  expect(memberIds).toEqual(['sofia in work', 'maya in work', 'amara in work']);
});

test('a task of a removed member has no assignee', () => {
  expect(findAssignee({ assigneeId: 'leo in work' }, directory.membersById)).toBeNull();
});

test('a null userId does not match an invitee', () => {
  expect(
    findMemberByUserId(directory.membersById, { teamId: 'work', userId: null }),
  ).toBeUndefined();
});

test('listPeople merges the memberships of one person and starts with the user', () => {
  expect(listPeople(directory.teams).map((person) => person.memberIds)).toEqual([
    ['maya in work', 'maya in club'],
    ['sofia in work'],
    ['amara in work'],
  ]);
});
