/** Confirms and discards proposed actions. Both queue a request, so both work offline. */
import { queueRequest } from './queuedRequests';
import { getRecord } from './records';
import { RECORD_TYPES } from './recordTypes';
import { editTask } from './taskWrites';
import { loadTaskRights } from './teams';
import { canApplyChanges } from '../domain/chat';

const CREATIONS = {
  create_event: { type: 'event', serverFields: { source: 'ai' } },
  create_task: { type: 'task', serverFields: {} },
};

const findPendingAction = async (source, { messageId, actionId }) => {
  const message = await getRecord(source, 'chatMessage', messageId);
  const action = message.actions.find(({ id, state }) => id === actionId && state === 'pending');

  return { message, action };
};

const predictMessage = (message, actionId, state) => {
  const actions = message.actions.map((action) =>
    action.id === actionId ? { ...action, state } : action,
  );
  return { type: 'chatMessage', id: message.id, data: { ...message, actions } };
};

/** The server creates the record under the id of its action; this copy shows until the pull. */
const predictCreatedRecord = (action, { userId, createdAt }) => {
  const { type, serverFields } = CREATIONS[action.type];
  const { defaults, predictServerFields } = RECORD_TYPES[type];

  const data = {
    ...defaults,
    ...predictServerFields(userId),
    ...serverFields,
    ...action.payload,
    id: action.id,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
  return { type, id: action.id, data };
};

const findUpdateRefusal = async (source, { taskId, changes }, now) => {
  const task = await getRecord(source, 'task', taskId);
  if (task === null || task.deletedAt !== null) return 'taskUnavailable';

  const getRights = await loadTaskRights(source, now);
  return canApplyChanges(changes, getRights(task)) ? null : 'forbidden';
};

/**
 * Returns `{ refusal }`: null, or why nothing was written ('taskUnavailable' or 'forbidden').
 * An action that is no longer pending is left as it is.
 */
export const confirmAction = async (transaction, { messageId, actionId }, context) => {
  const { message, action } = await findPendingAction(transaction, { messageId, actionId });
  if (action === undefined) return { refusal: null };

  const records = [predictMessage(message, actionId, 'confirmed')];

  if (action.type === 'update_task') {
    const refusal = await findUpdateRefusal(transaction, action.payload, context.now);
    if (refusal !== null) return { refusal };

    await editTask(transaction, action.payload, context);
  } else {
    const { userId } = transaction;
    records.push(predictCreatedRecord(action, { userId, createdAt: message.createdAt }));
  }

  const params = { actionId };
  await queueRequest(transaction, { operation: 'assistant.confirmAction', params, records });
  return { refusal: null };
};

export const discardAction = async (transaction, { messageId, actionId }) => {
  const { message, action } = await findPendingAction(transaction, { messageId, actionId });
  if (action === undefined) return;

  await queueRequest(transaction, {
    operation: 'assistant.discardAction',
    params: { actionId },
    records: [predictMessage(message, actionId, 'discarded')],
  });
};
