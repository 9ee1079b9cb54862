import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CommentComposer from './CommentComposer';
import CommentRow from './CommentRow';
import CommentSheet from './CommentSheet';
import { SPACING } from '../../constants/theme';
import { findMemberByUserId } from '../../domain/teamDirectory';
import { usePendingIds } from '../../hooks/syncQueries';
import { useCommentsQuery, useTeamDirectory } from '../../hooks/teamQueries';
import AppText from '../common/AppText';
import ErrorState from '../common/ErrorState';
import RecyclingList from '../common/RecyclingList';
import SectionHeader from '../common/SectionHeader';
import Skeleton from '../common/Skeleton';

const getCommentKey = (comment) => comment.id;

/** A scrolling page of `children`, then the task's comments, above the field for a new one. */
const CommentThread = ({ taskId, team, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { membersById } = useTeamDirectory();
  const { data: comments, isPending, isError, refetch } = useCommentsQuery(taskId);
  const pendingIds = usePendingIds('taskComment');
  const [selectedCommentId, setSelectedCommentId] = useState(null);
  const listRef = useRef(null);
  const isScrollDueRef = useRef(false);
  const { canComment, canManage } = team.rights;

  const handleSend = () => {
    isScrollDueRef.current = true;
  };

  // The sent comment can be scrolled to only once it is laid out.
  const handleContentSizeChange = () => {
    const isLastCommentOwn = comments?.at(-1)?.authorId === team.membership.userId;
    if (!isScrollDueRef.current || !isLastCommentOwn) return;

    isScrollDueRef.current = false;
    listRef.current.scrollToEnd();
  };

  const renderComment = ({ item: comment }) => {
    const isOwn = comment.authorId === team.membership.userId;

    return (
      <CommentRow
        comment={comment}
        author={findMemberByUserId(membersById, { teamId: team.id, userId: comment.authorId })}
        isOwn={isOwn}
        isPending={pendingIds.has(comment.id)}
        onSelect={canManage || (isOwn && canComment) ? setSelectedCommentId : undefined}
      />
    );
  };

  const header = (
    <View style={styles.header}>
      {children}
      <SectionHeader title={t('teams.comments.title')} count={comments?.length || undefined} />
      {isPending && <Skeleton count={2} />}
      {isError && <ErrorState isCompact onRetry={refetch} />}
    </View>
  );
  const emptyMessage = comments && (
    <AppText variant="footnote" color="textSecondary" style={styles.empty}>
      {t(canComment ? 'teams.comments.empty' : 'teams.comments.emptyReadOnly')}
    </AppText>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.thread}
    >
      <RecyclingList
        ref={listRef}
        data={comments}
        keyExtractor={getCommentKey}
        renderItem={renderComment}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyMessage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onContentSizeChange={handleContentSizeChange}
        contentContainerStyle={{
          paddingHorizontal: SPACING.screen,
          paddingBottom: canComment ? 8 : insets.bottom + 8,
        }}
      />
      {canComment && <CommentComposer taskId={taskId} onSend={handleSend} />}
      <CommentSheet commentId={selectedCommentId} onClose={() => setSelectedCommentId(null)} />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  thread: { flex: 1 },
  header: { gap: 12, paddingBottom: 6 },
  empty: { paddingHorizontal: 4 },
});

export default CommentThread;
