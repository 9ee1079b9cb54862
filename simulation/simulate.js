import { createClock } from './clock';
import { createHabit, EDITS } from './edits';
import { createModel, MODELLED_TYPES } from './model';
import { createPhone } from './phone';
import { createRandom } from './random';
import { changeMembership, createSharedTeam } from './teamChanges';
import { listOldestOutboxRows } from '../src/repositories/outbox';

const STEP_COUNT = 120;
const FAULT_PROBABILITY = 0.3;
const EDIT_DURING_REQUEST_PROBABILITY = 0.15;

/** From a day slow to nine months fast. */
const SKEWS_MIN = [-1440, -60, -3, 0, 3, 60, 388_800];

const listOutboxRows = (phone) => listOldestOutboxRows(phone.database, Number.MAX_SAFE_INTEGER);

const makeEdit = async (world, phone, edit) => {
  const { clock, model, random } = world;
  clock.advanceMinutes(random.nextInteger(1, 3));

  const previousRowCount = (await listOutboxRows(phone)).length;
  const intent = await edit({ phone, random, text: `Written at ${clock.getTrueTime()}` });
  const [row] = (await listOutboxRows(phone)).slice(previousRowCount);

  if (row) model.recordEdit({ ...intent, changeId: row.changeId, userId: phone.userId });
};

const makeRandomEdit = (world, phone) => makeEdit(world, phone, world.random.pickItem(EDITS));

/** An expired session costs one failed cycle, in which the phone learns of it. */
const syncReliably = async (phone) => {
  const isSynced = (await phone.sync()) || (await phone.sync());
  if (!isSynced) throw new Error(`${phone.email} did not sync over a faultless network`);
};

const syncUnreliably = async (world, phone) => {
  world.mayEditDuringRequest = true;
  await phone.sync({ faultProbability: FAULT_PROBABILITY });
  world.mayEditDuringRequest = false;
};

/** No edit can be dated correctly between a clock change and the next response, so none is made. */
const changeClock = async (world, phone) => {
  phone.skewMin = world.random.pickItem(SKEWS_MIN);
  await syncReliably(phone);
};

const WEIGHTED_ACTIONS = [
  [24, makeRandomEdit],
  [10, syncUnreliably],
  [2, (world, phone) => changeMembership({ ...world, phone })],
  [1, (_world, phone) => phone.restart()],
  [1, (_world, phone) => phone.revokeSession()],
  [1, changeClock],
].flatMap(([weight, action]) => Array(weight).fill(action));

const listReceivedRecords = (response) =>
  [...(response?.records ?? []), ...(response?.results ?? [])]
    .map(({ data }) => data)
    .filter(Boolean);

const handleExchange = async (world, phone, exchange) => {
  const { model, random } = world;
  model.observeExchange(phone.userId, exchange);

  const isModelled = ({ id }) => model.edits.some((edit) => edit.id === id);
  const receivedRecords = listReceivedRecords(exchange.response).filter(isModelled);
  world.leakedRecords.push(...receivedRecords.filter(({ id }) => !model.canSee(phone.userId, id)));

  if (world.mayEditDuringRequest && random.nextBoolean(EDIT_DURING_REQUEST_PROBABILITY)) {
    await makeRandomEdit(world, phone);
  }
};

/** The owner has two phones and the guest one. They start in a team, and the owner has a habit. */
const createPhones = async (world) => {
  const addPhone = (email, isNewAccount) =>
    createPhone(world, {
      email,
      isNewAccount,
      skewMin: world.random.pickItem(SKEWS_MIN),
      onExchange: (phone, exchange) => handleExchange(world, phone, exchange),
    });

  const guestPhone = await addPhone(world.guestEmail, true);
  const ownerPhone = await addPhone(world.ownerEmail, true);
  await createSharedTeam(ownerPhone);
  await changeMembership({ ...world, phone: ownerPhone });
  await makeEdit(world, ownerPhone, createHabit);
  await syncReliably(ownerPhone);
  await syncReliably(guestPhone);

  return [ownerPhone, await addPhone(world.ownerEmail, false), guestPhone];
};

/** Returns the phone's content, and frees its database. */
const drainPhone = async (phone) => {
  const recordsByType = {};
  for (const type of [...MODELLED_TYPES, 'team', 'teamMember']) {
    recordsByType[type] = await phone.listRecords(type);
  }

  const outboxRows = await listOutboxRows(phone);
  await phone.database.deleteFile();
  return { userId: phone.userId, recordsByType, outboxRows };
};

/**
 * Runs one seeded history, lets every phone sync, and returns what each then holds. `freshPhones`
 * signed in afterwards, so they hold the server's state for the same users as `phones`.
 */
export const runSimulation = async ({ baseUrl, seed }) => {
  const world = {
    baseUrl,
    clock: createClock(),
    random: createRandom(seed),
    model: createModel(),
    ownerEmail: `owner-${seed}@example.com`,
    guestEmail: `guest-${seed}@example.com`,
    leakedRecords: [],
    mayEditDuringRequest: false,
  };
  const phones = await createPhones(world);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await world.random.pickItem(WEIGHTED_ACTIONS)(world, world.random.pickItem(phones));
  }
  for (const phone of [...phones, ...phones]) await syncReliably(phone);

  const freshPhones = [];
  for (const email of [world.ownerEmail, world.guestEmail]) {
    freshPhones.push(await createPhone(world, { email }));
  }

  return {
    model: world.model,
    leakedRecords: world.leakedRecords,
    serverErrors: phones.flatMap(({ network }) => network.serverErrors),
    phones: await Promise.all(phones.map(drainPhone)),
    freshPhones: await Promise.all(freshPhones.map(drainPhone)),
  };
};
