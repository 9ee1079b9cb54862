const { test } = require('../support/fixtures');
const { openTeams } = require('../support/teams');

test.use({ requiresEmailConfirmation: true });

test('unconfirmed email', async ({ createAccount, openPhone, capture }) => {
  const page = await openPhone({ account: await createAccount({ email: 'invitee@example.com' }) });

  await openTeams(page);
  await capture(page, 'teams-confirm-email');
});
