import { AxiosError } from 'axios';

import { buildUser } from '../src/testing/testDatabase';

export const FAKE_RESET_CODE = '12345678';

const refuse = (status, code, message) => ({ status, data: { code, message } });

/**
 * The account routes over in-memory maps of users and tokens, as an axios adapter for Jest.
 * `routes` maps 'METHOD /path' to `({ body, params }) => ({ status, data })`; a test may add more.
 */
export const createFakeAuthApi = ({ generateId }) => {
  const accountsByEmail = new Map();
  const usersByAccessToken = new Map();
  const usersByRefreshToken = new Map();

  const addAccount = ({ user, password }) => accountsByEmail.set(user.email, { user, password });

  const findAccount = (email) => accountsByEmail.get(email.trim().toLowerCase());

  const issueTokens = (user) => {
    const tokens = { accessToken: generateId(), refreshToken: generateId() };
    usersByAccessToken.set(tokens.accessToken, user);
    usersByRefreshToken.set(tokens.refreshToken, user);
    return tokens;
  };

  const signInAs = (user) => ({ data: { ...issueTokens(user), user } });

  const signUp = ({ email, password, timezone }) => {
    if (findAccount(email)) return refuse(409, 'email_taken', 'This email already has an account.');

    const user = buildUser({
      id: generateId(),
      email,
      timezone,
      displayName: '',
      onboardedAt: null,
    });
    addAccount({ user, password });
    return signInAs(user);
  };

  const signIn = ({ email, password }) => {
    const account = findAccount(email);
    if (account?.password === password) return signInAs(account.user);
    return refuse(401, 'invalid_credentials', 'The email or password is wrong.');
  };

  const resetPassword = ({ email, resetCode, password }) => {
    const account = findAccount(email);
    if (!account || resetCode !== FAKE_RESET_CODE) {
      return refuse(400, 'invalid_code', 'That code is wrong or has expired.');
    }

    account.password = password;
    return signInAs(account.user);
  };

  const refresh = ({ refreshToken }) => {
    const user = usersByRefreshToken.get(refreshToken);
    return user ? signInAs(user) : refuse(401, 'invalid_token', 'Please sign in again.');
  };

  const routes = {
    'POST /auth/signup': ({ body }) => signUp(body),
    'POST /auth/signin': ({ body }) => signIn(body),
    'POST /auth/apple': ({ body }) => signUp({ ...body, email: 'apple@example.com' }),
    'POST /auth/forgot': () => ({ status: 204 }),
    'POST /auth/reset': ({ body }) => resetPassword(body),
    'POST /auth/refresh': ({ body }) => refresh(body),
    'POST /auth/signout': () => ({ status: 204 }),
  };

  const answerRequest = ({ method, url, data, params, headers }) => {
    const user = usersByAccessToken.get(headers.Authorization?.replace('Bearer ', ''));
    if (!user && !url.startsWith('/auth/')) return refuse(401, 'invalid_token', 'Invalid token');

    const body = typeof data === 'string' ? JSON.parse(data) : data;
    return routes[`${method.toUpperCase()} ${url}`]?.({ body, params, user });
  };

  /** A request that no route answers fails as it would with no network. */
  const adapter = async (config) => {
    const answer = await answerRequest(config);
    if (answer === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = { status: 200, headers: {}, config, ...answer };
    if (response.status < 400) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return {
    adapter,
    routes,
    addAccount,
    issueTokens,
    expireAccessTokens: () => usersByAccessToken.clear(),
    expireRefreshTokens: () => usersByRefreshToken.clear(),
  };
};
