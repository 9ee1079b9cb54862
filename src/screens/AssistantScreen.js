import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import ChatComposer from '../components/assistant/ChatComposer';
import ChatThread from '../components/assistant/ChatThread';
import ChatWelcome from '../components/assistant/ChatWelcome';
import SuggestionChips from '../components/assistant/SuggestionChips';
import ThreadEnd from '../components/assistant/ThreadEnd';
import ErrorState from '../components/common/ErrorState';
import OfflineBanner from '../components/common/OfflineBanner';
import Screen from '../components/common/Screen';
import Skeleton from '../components/common/Skeleton';
import StackHeader from '../components/common/StackHeader';
import { SPACING } from '../constants/theme';
import { listSuggestions } from '../domain/chat';
import { useSendingMessageId, useSendMessageMutation } from '../hooks/chatMutations';
import { useThreadQuery, useUsageQuery } from '../hooks/chatQueries';
import { useIsOnline } from '../hooks/syncQueries';
import { useServices } from '../hooks/useServices';

const AssistantScreen = () => {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const isOnline = useIsOnline();
  const composerRef = useRef(null);
  const { data: thread, isError, refetch, loadOlderMessages } = useThreadQuery();
  const { data: usage } = useUsageQuery();
  const { mutate: sendMessage } = useSendMessageMutation();
  const sendingMessageId = useSendingMessageId();

  const isSending = sendingMessageId !== null;
  const canSend = isOnline && !isSending;
  const canSuggest = canSend && usage?.remainingMessageCount !== 0;

  const handleSend = (text) => sendMessage({ id: generateId(), text });
  const handleStartDraft = (text) => composerRef.current.startDraft(text);

  const renderThread = () => {
    if (!thread && isError) return <ErrorState onRetry={refetch} />;
    if (!thread) return <Skeleton count={3} style={styles.inset} />;

    if (thread.messages.length + thread.unsentMessages.length === 0) {
      return <ChatWelcome canSend={canSend} onSend={handleSend} onStartDraft={handleStartDraft} />;
    }

    return (
      <ChatThread messages={thread.messages} isSending={isSending} onLoadOlder={loadOlderMessages}>
        <ThreadEnd
          unsentMessages={thread.unsentMessages}
          sendingMessageId={sendingMessageId}
          usage={usage}
          canSend={canSend}
          onRetry={sendMessage}
        />
      </ChatThread>
    );
  };

  return (
    <Screen tone="ai" hasBottomInset>
      <StackHeader
        title={t('assistant.title')}
        subtitle={usage && t('assistant.remaining', { count: usage.remainingMessageCount })}
        backIcon="chevron-down"
        backLabel={t('common.close')}
      />
      <OfflineBanner style={styles.inset} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{renderThread()}</View>
        {canSuggest && (
          <SuggestionChips
            suggestions={listSuggestions(thread?.messages[0])}
            onSelect={handleSend}
          />
        )}
        <ChatComposer ref={composerRef} canSend={canSend} onSend={handleSend} />
      </KeyboardAvoidingView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inset: { marginHorizontal: SPACING.screen },
});

export default AssistantScreen;
