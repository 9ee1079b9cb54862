const { randomUUID } = require('node:crypto');

const { fillField, pressButton } = require('./controls');

const FREE_MESSAGE_LIMIT = 10;

const openAssistant = async (openPhone, account) => {
  const page = await openPhone({ account });
  await pressButton(page, 'Assistant');
  return page;
};

const sendMessage = async (page, text) => {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
};

/** Sends `text` from outside the app and returns the response. */
const postMessage = (account, text) =>
  account.request('POST', '/ai/messages', { id: randomUUID(), text });

const exhaustFreeMessages = async (account) => {
  for (let index = 0; index < FREE_MESSAGE_LIMIT; index += 1) {
    await postMessage(account, "What's on today?");
  }
};

module.exports = { exhaustFreeMessages, openAssistant, postMessage, sendMessage };
