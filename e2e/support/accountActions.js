const { randomUUID } = require('node:crypto');

const { listMail } = require('./accounts');
const { fillField, pressButton } = require('./controls');
const { createTeam } = require('./teams');

const generateEmail = () => `${randomUUID()}@example.com`;

const submitSignIn = async (page, { email, password }) => {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
};

const submitSignUp = async (page, { email, password }) => {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Create account');
};

/** Returns the code of the latest mail to `email` whose subject matches `subjectPattern`. */
const findMailedCode = async (apiUrl, email, subjectPattern) => {
  const mail = (await listMail(apiUrl, email)).findLast(({ subject }) =>
    subjectPattern.test(subject),
  );
  return mail?.body.match(/\d{4} ?\d{4}/)[0];
};

const openSettings = async (openPhone, account) => {
  const page = await openPhone({ account });
  await page.getByRole('button', { name: /settings/i }).click();
  return page;
};

/** Creates a team of `owner` that `member` has joined as an editor. */
const createTeamWithMember = async ({ owner, member, ...teamFields }) => {
  const team = await createTeam(owner, teamFields);

  await team.invite(member.email, 'editor');
  return team.id;
};

module.exports = {
  createTeamWithMember,
  findMailedCode,
  generateEmail,
  openSettings,
  submitSignIn,
  submitSignUp,
};
