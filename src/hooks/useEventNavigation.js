import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTimezone } from './useUser';
import { getDefaultEventTimes, getSlotEventTimes } from '../domain/eventForm';

/** Returns stable functions that open the event editor. */
export const useEventNavigation = () => {
  const navigation = useNavigation();
  const timezone = useTimezone();

  return useMemo(() => {
    const openEditor = (params) => navigation.navigate('EventEditor', params);

    return {
      openOccurrence: ({ eventId, originalStart }) =>
        openEditor({ eventId, occurrenceStart: originalStart }),
      openNewEvent: (date) => {
        const now = new Date().toISOString();
        openEditor({ initialValues: getDefaultEventTimes({ date, now, timezone }) });
      },
      openNewEventAt: (date, minute) =>
        openEditor({ initialValues: getSlotEventTimes({ date, minute, timezone }) }),
    };
  }, [navigation, timezone]);
};
