import { useTranslation } from 'react-i18next';

import { createEvent, deleteEvent, editEvent } from '../repositories/eventWrites';
import { showToast } from '../services/toast';
import { useLocalMutation } from './useLocalMutation';

export const useCreateEventMutation = () => useLocalMutation(createEvent);

export const useEditEventMutation = () => useLocalMutation(editEvent);

export const useDeleteEventMutation = () => {
  const { t } = useTranslation();

  return useLocalMutation(deleteEvent, {
    onSuccess: ({ undo }) => showToast({ message: t('events.deleted'), onUndo: undo }),
  });
};
