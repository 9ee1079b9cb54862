import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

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
import { useLocalMutation } from './useLocalMutation';
import { useServices } from './useServices';
import { useSession } from './useSession';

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

/** Variables: `{ confirmationCode }`. Stays pending until the invited teams have been pulled. */
export const useConfirmEmailMutation = () => {
  const { api } = useServices();
  const { syncNow } = useSession();

  return useMutation({
    mutationFn: (body) => api.auth.confirmEmail(body),
    onSuccess: () => syncNow(),
  });
};

export const useResendConfirmationMutation = () => {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.auth.resendConfirmation() });
};
