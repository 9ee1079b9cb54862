const { randomUUID } = require('node:crypto');

const TEST_PASSWORD = 'correct horse battery';
const DEMO_CREDENTIALS = { email: 'maya@example.com', password: 'daytile-demo' };
const MAX_BATCH_SIZE = 500;

const sendRequest = async (url, { method = 'GET', body, accessToken }) => {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
    body: body && JSON.stringify(body),
  });

  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
};

const buildChange = (type, { id = randomUUID(), ...fields }, isCreate) => ({
  changeId: randomUUID(),
  type,
  id,
  isCreate,
  fields,
  updatedAt: new Date().toISOString(),
});

/** Returns a signed-in API client, with which a test arranges and inspects the server's data. */
const signIn = async (apiUrl, credentials) => {
  const { accessToken, refreshToken, user } = await sendRequest(`${apiUrl}/auth/signin`, {
    method: 'POST',
    body: credentials,
  });

  const request = (method, path, body) => sendRequest(apiUrl + path, { method, body, accessToken });

  const pushChanges = async (changes) => {
    const { results } = await request('POST', '/sync', { changes });
    const rejection = results.find(({ status }) => status === 'rejected');
    if (rejection) throw new Error(`The server rejected a change with code=${rejection.code}`);
    return results.map(({ data }) => data);
  };

  const createRecords = async (type, fieldsList) => {
    const records = [];
    for (let index = 0; index < fieldsList.length; index += MAX_BATCH_SIZE) {
      const batch = fieldsList.slice(index, index + MAX_BATCH_SIZE);
      records.push(...(await pushChanges(batch.map((fields) => buildChange(type, fields, true)))));
    }
    return records;
  };

  /** Returns the account's records of `type` that are not deleted. */
  const listRecords = async (type) => {
    const records = [];
    let page = { nextCursor: 0, hasMore: true };
    while (page.hasMore) {
      page = await request('GET', `/sync?since=${page.nextCursor}`);
      records.push(...page.records.filter((record) => record.type === type));
    }
    return records.map(({ data }) => data).filter((data) => data !== null && !data.deletedAt);
  };

  return {
    ...credentials,
    userId: user.id,
    tokens: { userId: user.id, accessToken, refreshToken },
    request,
    createRecords,
    listRecords,
    createRecord: async (type, fields) => (await createRecords(type, [fields]))[0],
    updateRecord: async (type, id, fields) =>
      (await pushChanges([buildChange(type, { id, ...fields }, false)]))[0],
  };
};

/** Signs up an onboarded account. `userFields` sets preferences; `plan` subscribes it. */
const createAccount = async (apiUrl, { email, plan, timezone, ...userFields }) => {
  const credentials = { email: email ?? `${randomUUID()}@example.com`, password: TEST_PASSWORD };
  await sendRequest(`${apiUrl}/auth/signup`, {
    method: 'POST',
    body: { ...credentials, timezone },
  });

  const account = await signIn(apiUrl, credentials);
  await account.updateRecord('user', account.userId, {
    displayName: 'Maya Lindqvist',
    onboardedAt: new Date().toISOString(),
    ...userFields,
  });
  if (plan) await account.request('POST', '/dev/subscription', { plan });
  return account;
};

/** Returns the mail that the dev server has sent to `email`, as `[{ subject, body }]`. */
const listMail = (apiUrl, email) =>
  sendRequest(`${apiUrl}/dev/mail?to=${encodeURIComponent(email)}`, {});

module.exports = { createAccount, DEMO_CREDENTIALS, listMail, signIn, TEST_PASSWORD };
