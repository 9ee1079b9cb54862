import { StyleSheet, View } from 'react-native';

import LimitCard from './LimitCard';
import ThinkingDots from './ThinkingDots';
import UnsentMessage from './UnsentMessage';
import UserBubble from './UserBubble';

/** What follows the stored messages: those not sent, then the one in flight or the limit notice. */
const ThreadEnd = ({ unsentMessages, sendingMessageId, usage, canSend, onRetry }) => {
  const sendingMessage = unsentMessages.find(({ id }) => id === sendingMessageId);
  const failedMessages = unsentMessages.filter(({ id }) => id !== sendingMessageId).reverse();
  const isLimitReached = usage?.remainingMessageCount === 0;

  if (unsentMessages.length === 0) return null;

  return (
    <View style={styles.end}>
      {failedMessages.map((message) => (
        <UnsentMessage
          key={message.id}
          message={message}
          canRetry={canSend && !isLimitReached}
          onRetry={onRetry}
        />
      ))}
      {sendingMessage && (
        <>
          <UserBubble text={sendingMessage.text} />
          <ThinkingDots />
        </>
      )}
      {!sendingMessage && isLimitReached && <LimitCard limit={usage.dailyMessageLimit} />}
    </View>
  );
};

const styles = StyleSheet.create({
  end: { gap: 14, paddingVertical: 7 },
});

export default ThreadEnd;
