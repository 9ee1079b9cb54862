import { useTranslation } from 'react-i18next';

import { useLocalMutation } from './useLocalMutation';
import { deleteRecord } from '../repositories/records';
import { showToast } from '../services/toast';

/** Returns a mutation that takes `{ id, name }`, deletes that record of `type` and offers Undo. */
export const useDeleteWithUndo = (type) => {
  const { t } = useTranslation();

  return useLocalMutation((transaction, { id }) => deleteRecord(transaction, type, id), {
    onSuccess: ({ undo }, { name }) =>
      showToast({ message: t('goals.deleted', { name }), tone: 'neutral', onUndo: undo }),
  });
};
