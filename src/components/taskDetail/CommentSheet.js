import { useTranslation } from 'react-i18next';

import { useDeleteCommentMutation } from '../../hooks/teamMutations';
import { showToast } from '../../services/toast';
import OptionSheet from '../common/OptionSheet';

/** A comment's actions, for its author and the team's owner. It is open while `commentId` is not null. */
const CommentSheet = ({ commentId, onClose }) => {
  const { t } = useTranslation();
  const { mutate: deleteComment } = useDeleteCommentMutation();
  const options = [
    { value: 'delete', label: t('teams.comments.delete'), icon: 'trash', isDestructive: true },
  ];

  const handleDelete = () =>
    deleteComment(commentId, {
      onSuccess: ({ undo }) => showToast({ message: t('teams.comments.deleted'), onUndo: undo }),
    });

  return (
    <OptionSheet
      isVisible={commentId !== null}
      title={t('teams.comments.options')}
      options={options}
      onSelect={handleDelete}
      onClose={onClose}
    />
  );
};

export default CommentSheet;
