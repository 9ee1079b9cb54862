import { useTranslation } from 'react-i18next';

import { useLocalMutation } from './useLocalMutation';
import { isTaskDone } from '../domain/tasks';
import { updateRecord } from '../repositories/records';
import { addComment, deleteComment } from '../repositories/taskComments';
import { editTask } from '../repositories/taskWrites';
import {
  changeMemberRole,
  createTeam,
  deleteTeam,
  inviteMember,
  removeMember,
  transferOwnership,
  updateTeam,
} from '../repositories/teamRequests';
import { playSuccessHaptic } from '../services/haptics';
import { showToast } from '../services/toast';

export const useCreateTeamMutation = () => useLocalMutation(createTeam);

export const useUpdateTeamMutation = () => useLocalMutation(updateTeam);

export const useDeleteTeamMutation = () => useLocalMutation(deleteTeam);

export const useInviteMemberMutation = () => useLocalMutation(inviteMember);

export const useChangeMemberRoleMutation = () => useLocalMutation(changeMemberRole);

export const useTransferOwnershipMutation = () => useLocalMutation(transferOwnership);

export const useRemoveMemberMutation = () => useLocalMutation(removeMember);

export const useAddCommentMutation = () => useLocalMutation(addComment);

export const useDeleteCommentMutation = () => useLocalMutation(deleteComment);

const moveTask = (transaction, { taskId, status }, context) =>
  editTask(transaction, { taskId, changes: { status } }, context);

/** Returns a stable `moveTask({ taskId, status })`, which confirms with a toast that offers Undo. */
export const useMoveTask = () => {
  const { t } = useTranslation();

  const onSuccess = ({ value: task, undo }) => {
    const status = t(`tasks.statuses.${task.status}`);

    if (isTaskDone(task)) playSuccessHaptic();
    showToast({ message: t('teams.board.moved', { status }), onUndo: undo });
  };

  return useLocalMutation(moveTask, { onSuccess }).mutate;
};

export const useToggleSubtaskMutation = () =>
  useLocalMutation((transaction, { id, isDone }) =>
    updateRecord(transaction, 'subtask', id, { isDone: !isDone }),
  );
