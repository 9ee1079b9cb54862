import { randomUUID } from 'node:crypto';

import { createNetwork } from './network';
import { createFakeTokenStorage } from '../dev/fakeTokenStorage';
import { getTimeContext } from '../src/domain/dates';
import { openUserDatabase } from '../src/repositories/database';
import { selectRecords } from '../src/repositories/records';
import { RECORD_TYPES } from '../src/repositories/recordTypes';
import { ApiError } from '../src/services/api/ApiError';
import { createApi } from '../src/services/api/createApi';
import { runSyncCycle } from '../src/sync/syncCycle';
import { createDatabaseOpener } from '../src/testing/sqlJsDatabase';

const PASSWORD = 'correct horse battery';

/**
 * One phone: the app's own API client, database and sync code, with a skewed clock and a faulty
 * network. It signs `email` up if `isNewAccount`, and otherwise in.
 */
export const createPhone = async (world, { email, isNewAccount, skewMin = 0, onExchange }) => {
  const { baseUrl, clock, random } = world;
  const phone = { email, skewMin, hasSessionExpired: false };
  const tokenStorage = createFakeTokenStorage();
  const openDatabase = createDatabaseOpener();

  phone.network = createNetwork({
    clock,
    random,
    onExchange: (exchange) => onExchange?.(phone, exchange),
  });
  const api = createApi({ baseUrl, tokenStorage, adapter: phone.network.adapter });
  api.subscribeToSessionExpiry(() => (phone.hasSessionExpired = true));

  const authenticate = async (sendCredentials, extraFields) => {
    const { user, ...tokens } = await sendCredentials({
      email,
      password: PASSWORD,
      ...extraFields,
    });

    await tokenStorage.save({ userId: user.id, ...tokens });
    Object.assign(phone, { userId: user.id, hasSessionExpired: false });
  };

  const runCycle = async () => {
    if (phone.hasSessionExpired) await authenticate(api.auth.signIn);

    await runSyncCycle({
      api,
      database: phone.database,
      isStopped: () => false,
      onPagePulled: () => {},
      onChangeRejected: () => {},
    });
  };

  /** Resolves to whether the cycle completed. */
  phone.sync = async ({ faultProbability = 0 } = {}) => {
    phone.network.faultProbability = faultProbability;
    try {
      await clock.runAs(phone, runCycle);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return false;
    } finally {
      phone.network.faultProbability = 0;
    }
  };

  /** Runs a repository function as a tap would. */
  phone.write = (work) =>
    clock.runAs(phone, () =>
      phone.database.write((transaction) =>
        work(transaction, getTimeContext(new Date(Date.now()).toISOString(), 'UTC')),
      ),
    );

  phone.restart = async () => {
    await phone.database?.close();
    phone.database = await openUserDatabase({
      userId: phone.userId,
      openDatabase,
      generateId: randomUUID,
    });
  };

  phone.revokeSession = async () =>
    api.auth.signOut({ refreshToken: (await tokenStorage.load()).refreshToken });

  phone.listRecords = (type) =>
    selectRecords(
      phone.database,
      `SELECT data FROM ${RECORD_TYPES[type].table} ORDER BY data ->> 'createdAt', id`,
    );

  if (isNewAccount) await authenticate(api.auth.signUp, { timezone: 'UTC' });
  else await authenticate(api.auth.signIn);
  await phone.restart();
  await phone.sync();
  return phone;
};
