const { randomUUID } = require('node:crypto');

const { createTeam } = require('../support/teams');
const { getDate } = require('../support/time');

/** The people are fictional. The suffix keeps their addresses unique on a shared server. */
const createPerson = (createAccount, displayName, options) => {
  const email = `${displayName.split(' ')[0].toLowerCase()}.${randomUUID().slice(0, 3)}@example.com`;
  return createAccount({ displayName, email, ...options });
};

const createWebsiteTeam = async (createAccount, maya) => {
  const team = await createTeam(maya);
  const jonas = await createPerson(createAccount, 'Jonas Weber');
  const priya = await createPerson(createAccount, 'Priya Nair');
  const leo = await createPerson(createAccount, 'Leo Martins');
  const mayaId = team.ownerMemberId;
  const jonasId = await team.invite(jonas.email, 'editor');
  const priyaId = await team.invite(priya.email, 'editor');
  const leoId = await team.invite(leo.email);
  const tomId = await team.invite('tom@example.com');

  const tasks = [];
  for (const [title, status, priority, dayOffset, assigneeId] of [
    ['Prepare sprint demo', 'todo', 'medium', 0, mayaId],
    ['Build pricing page', 'todo', 'high', 1, jonasId],
    ['Write launch newsletter', 'todo', 'medium', 6, tomId],
    ['Check old links and redirects', 'todo', 'low', 10, leoId],
    ['Review homepage copy', 'in_progress', 'high', -1, mayaId],
    ['Shoot product photos', 'in_progress', 'medium', 2, priyaId],
    ['Agree on the site map', 'done', 'high', -7, jonasId],
    ['Run user survey', 'done', 'low', -5, leoId],
  ]) {
    tasks.push(
      await team.addTask({ title, status, priority, assigneeId, dueDate: getDate(dayOffset) }),
    );
  }
  await jonas.createRecord('taskComment', { taskId: tasks[4].id, text: 'New draft is up.' });
  await maya.createRecord('taskComment', { taskId: tasks[1].id, text: 'Annual plan first.' });
  return team;
};

const createBookClub = async (createAccount, maya) => {
  const sofia = await createPerson(createAccount, 'Sofia Rossi');
  const team = await createTeam(sofia, { name: 'Book Club', colour: 'orange' });
  const assigneeId = await team.invite(maya.email);
  const { id: taskId } = await team.addTask({
    title: 'Shortlist next month’s books',
    notes: 'Three options under 350 pages, with at least one that the library has.',
    status: 'in_progress',
    dueDate: getDate(9),
    tags: ['reading'],
    assigneeId,
  });

  await team.addTask({ title: 'Book the back room', assigneeId: team.ownerMemberId });
  await sofia.createRecord('subtask', {
    taskId,
    title: 'Ask for ideas',
    position: 1,
    isDone: true,
  });
  await sofia.createRecord('subtask', { taskId, title: 'Check the library', position: 2 });
  await sofia.createRecord('taskComment', { taskId, text: 'Could we try something lighter?' });
  await maya.createRecord('taskComment', {
    taskId,
    text: 'Two found so far. More this afternoon.',
  });
};

/** Returns a team that is read-only, because it is the second of an owner whose Premium ended. */
const createExpiredTeam = async (owner, name, arrangeTeam) => {
  await createTeam(owner, { name: 'Family', colour: 'teal' });
  const team = await createTeam(owner, { name, colour: 'blue' });
  await arrangeTeam(team);
  await owner.request('POST', '/dev/subscription', {
    plan: 'monthly',
    status: 'expired',
    periodEnd: `${getDate(-10)}T00:00:00.000Z`,
  });
  return team;
};

module.exports = { createBookClub, createExpiredTeam, createPerson, createWebsiteTeam };
