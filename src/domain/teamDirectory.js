import { groupItems } from './objects';
import { getTaskRights, getTeamRights, isTeamReadOnly } from './teamRights';

const ROLE_ORDER = ['owner', 'editor', 'member'];

/** An invitee, and a user who has set no name, is shown by email address. */
export const getMemberName = (member) => member.displayName || member.inviteEmail;

export const getFirstName = (member) => getMemberName(member).split(/[\s@]/)[0];

const compareMembers = (first, second) =>
  Number(first.status === 'invited') - Number(second.status === 'invited') ||
  ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role) ||
  getMemberName(first).localeCompare(getMemberName(second));

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

const describeTeam = ({ team, members, userId, now }) => {
  const currentMembers = members
    .filter((member) => member.teamId === team.id && member.status !== 'removed')
    .sort(compareMembers);
  const membership = currentMembers.find(
    (member) => member.userId === userId && member.status === 'active',
  );
  const isReadOnly = isTeamReadOnly(team, now);

  return {
    ...team,
    members: currentMembers,
    membership,
    isReadOnly,
    rights: getTeamRights({ membership, isReadOnly }),
  };
};

/**
 * Joins team and teamMember records. Each of `teams` is one that the user belongs to, with its
 * `members` (active, then invited), the user's `membership`, `isReadOnly` and `rights`.
 * `membersById` also holds removed members, who remain the authors of their comments.
 */
export const buildTeamDirectory = ({ teams, members, userId, now }) => {
  const joinedTeams = teams
    .map((team) => describeTeam({ team, members, userId, now }))
    .filter((team) => team.membership);
  const teamsById = indexById(joinedTeams);

  const getRights = (task) => {
    const { membership, isReadOnly } = teamsById[task.teamId] ?? {};
    return getTaskRights({ task, userId, membership, isReadOnly });
  };

  return { teams: joinedTeams, teamsById, membersById: indexById(members), getRights };
};

/** Returns the assignee of `task`, or null. One who was just removed counts as none. */
export const findAssignee = (task, membersById) => {
  const member = membersById[task.assigneeId];
  return member && member.status !== 'removed' ? member : null;
};

/** Returns each person in `teams` once, the user first, as `{ member, memberIds }`. */
export const listPeople = (teams) => {
  const members = [
    ...teams.map((team) => team.membership),
    ...teams.flatMap((team) => team.members),
  ];
  const membersByPerson = groupItems(members, (member) => member.userId ?? member.inviteEmail);

  return [...membersByPerson.values()].map((records) => ({
    member: records[0],
    memberIds: [...new Set(records.map((record) => record.id))],
  }));
};

/** Returns the member record of `userId` in a team, a removed one too, or undefined. */
export const findMemberByUserId = (membersById, { teamId, userId }) =>
  Object.values(membersById).find(
    (member) => member.teamId === teamId && Boolean(userId) && member.userId === userId,
  );

export const listActiveMembers = (team) =>
  team.members.filter((member) => member.status === 'active');
