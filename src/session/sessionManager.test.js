import { countPendingChanges } from '../repositories/outbox';
import { getUser } from '../repositories/users';
import { useSessionStore } from '../store/sessionStore';
import { acceptChanges, buildPage } from '../testing/stubSyncApi';
import { insertRecord } from '../testing/testDatabase';
import { createTestPhone, getSession, runPendingWork } from '../testing/testPhone';

const NOW = '2027-03-10T10:00:00.000Z';
const OTHER_USER = { id: '22222222-2222-4222-8222-222222222222', email: 'jonas@example.com' };

let phone;
let pushedTitles;

const createTask = (title) => insertRecord(getSession().database, 'task', { title });

const listTaskIds = () => getSession().database.selectRows('SELECT id FROM task');

beforeEach(async () => {
  phone = createTestPhone({ now: NOW });
  pushedTitles = [];
  phone.server.routes['POST /sync'] = async ({ body }) => {
    pushedTitles.push(...body.changes.map(({ fields }) => fields.title));
    return { data: await acceptChanges(body.changes) };
  };
  await phone.signIn();
});

test('signing in pushes no defaults', async () => {
  expect(pushedTitles).toEqual([]);
});

test('a signed-in user starts with no server', async () => {
  phone.killProcess();
  delete phone.server.routes['GET /sync'];

  await phone.launch(NOW);

  expect((await getUser(getSession().database)).email).toBe('maya@example.com');
});

test('an expired access token is refreshed without the user noticing', async () => {
  phone.server.expireAccessTokens();

  await createTask('Report');
  await runPendingWork();

  expect(pushedTitles).toEqual(['Report']);
});

test('concurrent requests share one refresh', async () => {
  const refreshRoute = jest.spyOn(phone.server.routes, 'POST /auth/refresh');
  phone.server.expireAccessTokens();

  await Promise.all([1, 2, 3].map(() => phone.services.api.sync.pullRecords(0)));

  expect(refreshRoute).toHaveBeenCalledTimes(1);
});

test('a refresh that fails for lack of network keeps the session', async () => {
  phone.server.expireAccessTokens();
  delete phone.server.routes['POST /auth/refresh'];

  await getSession().syncNow();

  expect(useSessionStore.getState().status).toBe('signedIn');
});

describe('when the refresh is refused with three queued changes', () => {
  beforeEach(async () => {
    phone.server.expireAccessTokens();
    phone.server.expireRefreshTokens();
    for (const title of ['First', 'Second', 'Third']) await createTask(title);
    await runPendingWork();
  });

  test('the app returns to Sign in', () => {
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', hasExpired: true });
  });

  test('all three upload after the same user signs in', async () => {
    await phone.signIn();

    expect(pushedTitles).toEqual(['First', 'Second', 'Third']);
  });

  test('another user sees none of them', async () => {
    await phone.signIn(OTHER_USER);

    expect(await listTaskIds()).toEqual([]);
  });

  test("they are never sent with another user's token", async () => {
    await phone.signIn(OTHER_USER);

    expect(pushedTitles).toEqual([]);
  });
});

test("a request in flight at sign-out is not retried with the next user's token", async () => {
  const answerPush = phone.server.routes['POST /sync'];
  let refuseFirstPush;
  phone.server.routes['POST /sync'] = () => new Promise((resolve) => (refuseFirstPush = resolve));
  await createTask('Private');
  await runPendingWork();
  await phone.signOut();
  await phone.signIn(OTHER_USER);
  phone.server.routes['POST /sync'] = answerPush;

  refuseFirstPush({ status: 401, data: { code: 'invalid_token' } });
  await runPendingWork();

  expect(pushedTitles).toEqual([]);
});

test('signing out deletes the database', async () => {
  delete phone.server.routes['POST /sync'];
  await createTask('Report');

  await phone.signOut();
  await phone.signIn();

  expect(await countPendingChanges(getSession().database)).toBe(0);
});

test('a restored phone, with tokens and no database, pulls the account again', async () => {
  const user = await getUser(getSession().database);
  const records = [{ type: 'user', id: user.id, data: user }];
  phone.server.routes['GET /sync'] = () => ({ data: buildPage({ records, nextCursor: 1 }) });
  await getSession().database.deleteFile();
  phone.killProcess();

  await phone.launch(NOW);

  expect(await getUser(getSession().database)).toEqual(user);
});
