import { useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Timeline from './Timeline';
import UnscheduledStrip from './UnscheduledStrip';
import { SIZES } from '../../constants/theme';
import { getDroppedTimes, toTimelineMinute } from '../../domain/calendarItems';
import { MINUTES_PER_DAY } from '../../domain/dates';
import { getOpeningMinute } from '../../domain/planningHours';
import { useSetItemTimesMutation } from '../../hooks/calendarMutations';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useScopePrompt } from '../../hooks/useScopePrompt';
import { useTimezone, useUser } from '../../hooks/useUser';
import ScopeSheet from '../events/ScopeSheet';

const NO_SCHEDULE = { date: null, segments: [] };

/**
 * The editable day: its unscheduled tasks and its timeline, which is hidden until there is a
 * `schedule`. `onReload` refetches that.
 */
const DaySchedule = ({ schedule, onReload }) => {
  const { date, segments } = schedule ?? NO_SCHEDULE;
  const user = useUser();
  const timezone = useTimezone();
  const insets = useSafeAreaInsets();
  const { openNewEventAt } = useEventNavigation();
  const { askScope, scopeSheetProps } = useScopePrompt();
  const setTimesMutation = useSetItemTimesMutation();
  const timelineRef = useRef(null);
  const now = new Date().toISOString();

  const handleDrop = async (item, range) => {
    if (range.startMinute === item.startMinute && range.endMinute === item.endMinute) return;

    const scope = item.isRecurring ? await askScope({ title: item.title }) : 'all';
    if (!scope) return;

    const times = getDroppedTimes({ segment: item, range, date, timezone });
    await new Promise((onSettled) =>
      setTimesMutation.mutate({ item, times, scope }, { onSettled }),
    );
    // The block stays lifted until its new time has loaded, so that it never jumps back.
    await onReload();
  };

  const handleScheduled = (slot) => {
    const minute = toTimelineMinute(slot.start, date, timezone);
    if (minute < MINUTES_PER_DAY) timelineRef.current.scrollToMinute(minute);
  };

  return (
    <>
      {schedule && <UnscheduledStrip schedule={schedule} onScheduled={handleScheduled} />}
      <Timeline
        ref={timelineRef}
        date={date}
        segments={segments}
        initialMinute={schedule ? getOpeningMinute({ schedule, user, now, timezone }) : 0}
        bottomInset={SIZES.tabBar + insets.bottom}
        onSlotPress={schedule && ((minute) => openNewEventAt(date, minute))}
        onDrop={handleDrop}
      />
      <ScopeSheet {...scopeSheetProps} />
    </>
  );
};

export default DaySchedule;
