import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import ChatMessage from './ChatMessage';
import { SPACING } from '../../constants/theme';
import { startsConversation } from '../../domain/chat';

/**
 * Lists `messages`, given newest first, above its children. The list is inverted, so the newest
 * stays in view when the keyboard opens and an older page does not move it.
 */
const ChatThread = ({ messages, isSending, onLoadOlder, children }) => {
  const listRef = useRef(null);

  useEffect(() => {
    if (isSending) listRef.current.scrollToOffset({ offset: 0 });
  }, [isSending]);

  const renderMessage = ({ item: message, index }) => (
    <ChatMessage
      message={message}
      hasTimestamp={startsConversation(message, messages[index + 1])}
    />
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      testID="chat-thread"
      data={messages}
      renderItem={renderMessage}
      ListHeaderComponent={children}
      windowSize={7}
      // On Android, clipping prevents text selection.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onLoadOlder}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  // The end of an inverted list is the top of the screen, where a short thread starts.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: 6,
    paddingHorizontal: SPACING.screen,
  },
});

export default ChatThread;
