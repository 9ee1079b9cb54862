import { buildPage } from '../testing/stubSyncApi';
import { buildServerRecord, insertServerRecord, TEST_USER_ID } from '../testing/testDatabase';
import { createTestPhone, getSession } from '../testing/testPhone';

const NOW = '2027-03-10T10:00:00.000Z';
const MEMBER = { id: 'my-member-id', teamId: 'team-id', userId: TEST_USER_ID, status: 'active' };

let phone;

const buildAssignedTask = (fields) =>
  buildServerRecord({
    title: 'Review the copy',
    tags: [],
    status: 'todo',
    teamId: MEMBER.teamId,
    assigneeId: MEMBER.id,
    assignedById: 'another-user-id',
    assignedAt: NOW,
    ...fields,
  });

const setFeed = (records) => {
  phone.server.routes['GET /sync'] = () => ({ data: buildPage({ records }) });
};

const pullTask = async (task) => {
  setFeed([{ type: 'task', id: task.id, data: task }]);
  await getSession().syncNow();
};

beforeEach(() => {
  phone = createTestPhone({ now: NOW });
});

describe('after the first sync', () => {
  beforeEach(async () => {
    await phone.signIn();
    await insertServerRecord(getSession().database, 'teamMember', MEMBER);
  });

  test('a new assignment is sent to the user', async () => {
    await pullTask(buildAssignedTask());

    expect(phone.services.pushGateway.sends).toMatchObject([
      { userId: TEST_USER_ID, payload: { body: 'Review the copy' } },
    ]);
  });

  test('a later edit of the task is not announced again', async () => {
    const task = buildAssignedTask();
    await pullTask(task);

    await pullTask({ ...task, title: 'Renamed' });

    expect(phone.services.pushGateway.sends).toHaveLength(1);
  });

  test.each([
    ['by the user', { assignedById: TEST_USER_ID }],
    ['to someone else', { assigneeId: 'another-member-id' }],
  ])('an assignment %s is not announced', async (_description, fields) => {
    await pullTask(buildAssignedTask(fields));

    expect(phone.services.pushGateway.sends).toEqual([]);
  });
});

test('the first sync announces nothing', async () => {
  const task = buildAssignedTask();
  setFeed([
    { type: 'teamMember', id: MEMBER.id, data: buildServerRecord(MEMBER) },
    { type: 'task', id: task.id, data: task },
  ]);

  await phone.signIn();

  expect(phone.services.pushGateway.sends).toEqual([]);
});
