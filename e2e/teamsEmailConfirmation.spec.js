const { listMail } = require('./support/accounts');
const { getButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { createTeam, findCard, openTeams, signUp } = require('./support/teams');

test.use({ requiresEmailConfirmation: true });

test('an invitee sees the team only after entering the mailed code', async ({
  account,
  apiUrl,
  openPhone,
}) => {
  const email = 'invitee@example.com';
  const team = await createTeam(account);
  await team.addTask({ title: 'Build pricing page', assigneeId: await team.invite(email) });
  const page = await openPhone();

  await signUp(page, email);
  await openTeams(page);
  await page.getByLabel('Code', { exact: true }).fill('00000000');
  await getButton(page, 'Confirm email').click();
  await expect(page.getByRole('alert')).toContainText('code');
  await expect(findCard(page, team.name)).toHaveCount(0);

  const [confirmationCode] = (await listMail(apiUrl, email)).at(-1).body.match(/\d{8}/);
  await page.getByLabel('Code', { exact: true }).fill(confirmationCode);
  await getButton(page, 'Confirm email').click();

  await expect(findCard(page, team.name)).toContainText('1 assigned to you');
  await expect(page.getByText('Confirm your email')).toHaveCount(0);
});
