import { getLocalState, setLocalState } from './localState';
import { getRecord, selectRecords } from './records';
import { storeServerRecords } from './serverRecords';

const UNSENT_MESSAGES_KEY = 'unsentChatMessages';

const getStoredUnsentMessages = async (source) =>
  (await getLocalState(source, UNSENT_MESSAGES_KEY)) ?? [];

/** Leaves out a message that a pull has delivered although its response was lost. */
const listUnsentMessages = async (source) => {
  const unsentMessages = [];

  for (const message of await getStoredUnsentMessages(source)) {
    if ((await getRecord(source, 'chatMessage', message.id)) === null) unsentMessages.push(message);
  }
  return unsentMessages;
};

/** Returns the newest `limit` messages and the unsent ones, `{ id, text }`, each newest first. */
export const loadThread = async (source, limit) => {
  const records = await selectRecords(
    source,
    'SELECT data FROM chat_message ORDER BY created_at DESC LIMIT ?',
    [limit + 1],
  );

  return {
    messages: records.slice(0, limit),
    unsentMessages: await listUnsentMessages(source),
    hasOlderMessages: records.length > limit,
  };
};

const listOtherUnsentMessages = async (source, messageId) =>
  (await listUnsentMessages(source)).filter(({ id }) => id !== messageId);

/** Keeps `message` until the server has it. Storing an id again makes it the newest. */
export const storeUnsentMessage = async (transaction, message) => {
  const otherMessages = await listOtherUnsentMessages(transaction, message.id);
  await setLocalState(transaction, UNSENT_MESSAGES_KEY, [message, ...otherMessages]);
};

export const removeUnsentMessage = async (transaction, messageId) => {
  const otherMessages = await listOtherUnsentMessages(transaction, messageId);
  await setLocalState(transaction, UNSENT_MESSAGES_KEY, otherMessages);
};

/** Stores the `messages` of a response, the user's and the reply, ahead of the next pull. */
export const storeExchange = async (transaction, messages) => {
  const records = messages.map((data) => ({ type: 'chatMessage', id: data.id, data }));

  await storeServerRecords(transaction, records);
  await removeUnsentMessage(transaction, messages[0].id);
};
