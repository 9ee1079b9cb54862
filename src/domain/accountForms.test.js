import { profileSchema, resetPasswordSchema, signInSchema, signUpSchema } from './accountForms';

const PASSWORD = 'correct horse';

const getFirstError = (schema, values) => schema.safeParse(values).error?.issues[0].message;

test('an email is trimmed and lower-cased', () => {
  const values = signInSchema.parse({ email: ' Ada@Example.COM ', password: PASSWORD });

  expect(values.email).toBe('ada@example.com');
});

test('an international email is accepted', () => {
  const values = { email: 'jörg@müller.example', password: PASSWORD };

  expect(signUpSchema.parse(values)).toEqual(values);
});

test.each([
  ['  ', 'accounts.errors.emailRequired'],
  ['ada', 'accounts.errors.emailInvalid'],
  ['ada@example', 'accounts.errors.emailInvalid'],
  ['ada lovelace@example.com', 'accounts.errors.emailInvalid'],
])('the email "%s" is refused', (email, expectedError) => {
  expect(getFirstError(signInSchema, { email, password: PASSWORD })).toBe(expectedError);
});

test('an email over 254 characters is refused', () => {
  const email = `${'a'.repeat(250)}@example.com`;

  expect(getFirstError(signInSchema, { email, password: PASSWORD })).toBe(
    'accounts.errors.emailInvalid',
  );
});

test('a password keeps its surrounding spaces', () => {
  const values = signUpSchema.parse({ email: 'ada@example.com', password: ' spaced out ' });

  expect(values.password).toBe(' spaced out ');
});

test.each([
  [7, 'accounts.errors.passwordTooShort'],
  [8, undefined],
  [128, undefined],
  [129, 'accounts.errors.passwordTooLong'],
])('a new password of %i characters gives the error %s', (length, expectedError) => {
  const values = { email: 'ada@example.com', password: 'x'.repeat(length) };

  expect(getFirstError(signUpSchema, values)).toBe(expectedError);
});

test.each(['1234 5678', ' 12345678\n', '1234-5678'])(
  'the pasted code %j is accepted',
  (resetCode) => {
    expect(resetPasswordSchema.parse({ resetCode, password: PASSWORD }).resetCode).toBe('12345678');
  },
);

test('a code with a missing digit is refused', () => {
  const values = { resetCode: '1234567', password: PASSWORD };

  expect(getFirstError(resetPasswordSchema, values)).toBe('accounts.errors.codeInvalid');
});

test.each([
  ['   ', 'accounts.errors.nameRequired'],
  ['x'.repeat(81), 'accounts.errors.nameTooLong'],
])('the name "%s" is refused', (displayName, expectedError) => {
  expect(getFirstError(profileSchema, { displayName })).toBe(expectedError);
});
