import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useUsageQueryKey } from './chatQueries';
import { useFormatters } from './useFormatters';
import { useLocalMutation } from './useLocalMutation';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { toPlainText } from '../domain/markup';
import { confirmAction, discardAction } from '../repositories/assistantActions';
import {
  removeUnsentMessage,
  storeExchange,
  storeUnsentMessage,
} from '../repositories/chatMessages';
import { playErrorHaptic, playSuccessHaptic } from '../services/haptics';
import { showToast } from '../services/toast';

const SEND_MUTATION_KEY = ['sendChatMessage'];

/** Variables: `{ id, text }`. A retry passes the same `id`, which the server counts only once. */
export const useSendMessageMutation = () => {
  const { t } = useTranslation();
  const { api } = useServices();
  const { database, syncNow } = useSession();
  const { uses24HourClock } = useFormatters();
  const queryClient = useQueryClient();
  const usageQueryKey = useUsageQueryKey();

  const sendMessage = async (message) => {
    await database.write((transaction) => storeUnsentMessage(transaction, message));

    // The assistant answers from the server's records, which must include this phone's edits.
    const isSynced = await syncNow();
    if (!isSynced) throw new Error(`Sync failed before sending the message with id=${message.id}`);

    const response = await api.assistant.sendMessage({ ...message, uses24HourClock });
    await database.write((transaction) => storeExchange(transaction, response.messages));
    return response;
  };

  const onSuccess = ({ text, remainingMessageCount, dailyMessageLimit }) => {
    queryClient.setQueryData(usageQueryKey, { remainingMessageCount, dailyMessageLimit });
    AccessibilityInfo.announceForAccessibility(toPlainText(text));

    // An amendment discards an action of an earlier message, which only a pull delivers.
    syncNow();
  };

  const onError = ({ code }) => {
    playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(t('assistant.notSent'));
    if (code === 'ai_limit_reached') queryClient.invalidateQueries({ queryKey: usageQueryKey });
  };

  return useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: sendMessage,
    onSuccess,
    onError,
  });
};

/** Returns the id of the message in flight, or null. It outlasts the screen that sent it. */
export const useSendingMessageId = () => {
  const [messageId = null] = useMutationState({
    filters: { mutationKey: SEND_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables.id,
  });
  return messageId;
};

export const useRemoveUnsentMessageMutation = () => useLocalMutation(removeUnsentMessage);

/** Variables: `{ messageId, actionId }`. */
export const useConfirmActionMutation = () => {
  const { t } = useTranslation();

  const onSuccess = ({ value: { refusal } }) => {
    if (refusal === null) playSuccessHaptic();
    else showToast({ message: t(`assistant.refusals.${refusal}`), tone: 'danger' });
  };

  return useLocalMutation(confirmAction, { onSuccess });
};

export const useDiscardActionMutation = () => useLocalMutation(discardAction);
