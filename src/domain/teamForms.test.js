import { createInvitationSchema, teamSchema } from './teamForms';

const MEMBERS = [
  { inviteEmail: 'jonas@example.com', status: 'active' },
  { inviteEmail: 'tom@example.com', status: 'invited' },
];

const parseEmail = (email) => createInvitationSchema(MEMBERS).safeParse({ email, role: 'member' });

test.each([
  ['   ', 'teams.errors.nameRequired'],
  ['x'.repeat(61), 'teams.errors.nameTooLong'],
])('the team name "%s" is refused with %s', (name, expectedMessage) => {
  const { error } = teamSchema.safeParse({ name, colour: 'green' });

  expect(error.issues[0].message).toBe(expectedMessage);
});

test('an invited address is trimmed and lower-cased', () => {
  expect(parseEmail(' Amara@Example.com ').data.email).toBe('amara@example.com');
});

test.each([
  ['amara', 'accounts.errors.emailInvalid'],
  ['JONAS@example.com', 'teams.errors.alreadyMember'],
  ['tom@example.com ', 'teams.errors.alreadyInvited'],
])('the address "%s" is refused with %s', (email, expectedMessage) => {
  expect(parseEmail(email).error.issues[0].message).toBe(expectedMessage);
});
