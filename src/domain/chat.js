import { countMinutesBetween } from './dates';

/** The server enforces the daily limits; these values only describe the plans. */
export const FREE_MESSAGE_LIMIT = 10;
export const PREMIUM_MESSAGE_LIMIT = 200;

const TIMESTAMP_GAP_MIN = 30;

/** Whether `message` gets a timestamp. `previousMessage` is undefined for the oldest one loaded. */
export const startsConversation = (message, previousMessage) =>
  previousMessage === undefined ||
  countMinutesBetween(previousMessage.createdAt, message.createdAt) >= TIMESTAMP_GAP_MIN;

/**
 * Returns the replies that the newest `message` offers. Amendments apply to a pending action, so
 * they end with it.
 */
export const listSuggestions = (message) => {
  if (message === undefined) return [];

  const { actions, suggestions } = message;
  const isOpen = actions.length === 0 || actions.some(({ state }) => state === 'pending');
  return isOpen ? suggestions : [];
};

/** `rights` is from `getTaskRights`. */
export const canApplyChanges = (changes, rights) => {
  const isStatusOnly = Object.keys(changes).every((field) => field === 'status');
  return isStatusOnly ? rights.canChangeStatus : rights.canEdit;
};
