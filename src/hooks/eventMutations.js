import { useTranslation } from 'react-i18next';

import { useLocalMutation } from './useLocalMutation';
import { createEvent, deleteEvent, editEvent } from '../repositories/eventWrites';
import { showToast } from '../services/toast';

export const useCreateEventMutation = () => useLocalMutation(createEvent);

export const useEditEventMutation = () => useLocalMutation(editEvent);

export const useDeleteEventMutation = () => {
  const { t } = useTranslation();

  return useLocalMutation(deleteEvent, {
    onSuccess: ({ undo }) => showToast({ message: t('events.deleted'), onUndo: undo }),
  });
};
