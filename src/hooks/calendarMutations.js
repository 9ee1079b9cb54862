import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';
import { useLocalMutation } from './useLocalMutation';
import { useTimezone, useUser } from './useUser';
import { toLocalDate } from '../domain/dates';
import { getWakeMinute } from '../domain/planningHours';
import { editEvent } from '../repositories/eventWrites';
import { savePlan, scheduleInFreeSlot, setTaskBlock } from '../repositories/taskScheduling';
import { playSuccessHaptic } from '../services/haptics';
import { showToast } from '../services/toast';

const setItemTimes = (transaction, { item, times, scope }, context) => {
  if (item.type === 'task') {
    return setTaskBlock(transaction, { taskId: item.task.id, ...times }, context);
  }

  const { eventId, originalStart } = item;
  const changes = { ...times, allDay: false };

  return editEvent(transaction, { eventId, originalStart, scope, changes }, context);
};

/** Takes `{ item, times, scope }`; `scope` applies to a recurring event. */
export const useSetItemTimesMutation = () => {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();

  const showUndoToast = ({ undo }, { item, times }) => {
    const key = times.start === item.start ? 'calendar.drag.resized' : 'calendar.drag.moved';
    showToast({ message: t(key, { time: formatTimeRange(times.start, times.end) }), onUndo: undo });
  };

  return useLocalMutation(setItemTimes, { onSuccess: showUndoToast });
};

/** Takes `{ task, date }`. The result's `value` is the slot, or null. */
export const useScheduleTaskMutation = () => {
  const { t } = useTranslation();
  const { formatDuration, formatTimeRange } = useFormatters();
  const wakeMinute = getWakeMinute(useUser());
  const timezone = useTimezone();

  const showResult = ({ value: slot, undo }, { task, date }) => {
    if (!slot) {
      const duration = formatDuration(task.estimateMin);
      showToast({ message: t('calendar.unscheduled.noSlot', { duration }), tone: 'neutral' });
      return;
    }

    const key = toLocalDate(slot.start, timezone) === date ? 'scheduled' : 'scheduledToday';
    const time = formatTimeRange(slot.start, slot.end);
    showToast({ message: t(`calendar.unscheduled.${key}`, { time }), onUndo: undo });
  };

  return useLocalMutation(
    (transaction, variables, context) =>
      scheduleInFreeSlot(transaction, { ...variables, wakeMinute }, context),
    { onSuccess: showResult },
  );
};

/** Takes the `proposals` of `planDay`. */
export const useSavePlanMutation = () => {
  const { t } = useTranslation();

  const showUndoToast = ({ undo }, proposals) => {
    playSuccessHaptic();
    showToast({ message: t('planning.saved', { count: proposals.length }), onUndo: undo });
  };

  return useLocalMutation(savePlan, { onSuccess: showUndoToast });
};
