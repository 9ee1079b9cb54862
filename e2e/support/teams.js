const { randomUUID } = require('node:crypto');

const { TEST_PASSWORD } = require('./accounts');
const { getButton, liftElement } = require('./controls');

/** Creates a team of `owner`, with the API calls that arrange its members and tasks. */
const createTeam = async (owner, { name = 'Website Relaunch', colour = 'violet' } = {}) => {
  const id = randomUUID();
  await owner.request('POST', '/teams', { id, name, colour });

  /** Returns the member id. An address with a confirmed account joins at once. */
  const invite = async (email, role = 'member') => {
    const memberId = randomUUID();
    await owner.request('POST', `/teams/${id}/members`, { id: memberId, email, role });
    return memberId;
  };

  const addTask = (fields) =>
    owner.createRecord('task', {
      teamId: id,
      responsibilityRole: fields.assigneeId ? 'responsible' : null,
      completedAt: fields.status === 'done' ? new Date().toISOString() : null,
      ...fields,
    });

  const members = await owner.listRecords('teamMember');
  const ownerMemberId = members.find((member) => member.teamId === id).id;
  return { id, name, ownerMemberId, invite, addTask };
};

/** Returns a team of `owner` with one joined `member` account. */
const createTeamWithNewMember = async (owner, createAccount) => {
  const member = await createAccount({ displayName: 'Leo Martins' });
  const team = await createTeam(owner);

  return { team, member, memberId: await team.invite(member.email) };
};

/** Finds a team or task card, whose accessible name is its title followed by details. */
const findCard = (scope, title) => scope.getByRole('button', { name: `${title}, ` });

const findColumn = (page, name) => page.getByRole('group', { name, exact: true });

const openTeams = (page) => page.getByRole('button', { name: /^Teams/ }).click();

const openBoard = async (page, teamName) => {
  await openTeams(page);
  await findCard(page, teamName).click();
};

/** Presses a card until it lifts, and returns the pointer's position. */
const liftCard = (page, title) => liftElement(findCard(page, title));

/** Goes from the sign-in screen to Today as a new user. */
const signUp = async (page, email) => {
  await getButton(page, 'Create an account').click();
  await page.getByLabel('Email', { exact: true }).last().fill(email);
  await page.getByLabel('Password', { exact: true }).last().fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await getButton(page, 'Skip').click();
};

module.exports = {
  createTeam,
  createTeamWithNewMember,
  findCard,
  findColumn,
  liftCard,
  openBoard,
  openTeams,
  signUp,
};
