import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EditorPlaceholder from '../components/common/EditorPlaceholder';
import EmptyState from '../components/common/EmptyState';
import EventForm from '../components/events/EventForm';
import { getDefaultEventTimes } from '../domain/eventForm';
import { useEventOccurrenceQuery } from '../hooks/eventQueries';
import { useNow, useToday } from '../hooks/useClock';
import { useTimezone } from '../hooks/useUser';

const NewEventEditor = ({ initialValues }) => {
  const times = getDefaultEventTimes({ date: useToday(), now: useNow(), timezone: useTimezone() });

  return <EventForm fields={{ ...times, ...initialValues }} />;
};

const StoredEventEditor = ({ eventId, originalStart }) => {
  const { t } = useTranslation();
  const query = useEventOccurrenceQuery({ eventId, originalStart });

  // The form outlives a deletion that syncs in meanwhile, so that what was typed can be saved.
  const [opened, setOpened] = useState(null);
  if (!opened && query.data && !query.data.event.deletedAt) setOpened(query.data);

  if (opened) {
    const { event, occurrence } = opened;
    const fields = { ...occurrence, recurrenceRule: event.recurrenceRule };

    return <EventForm fields={fields} occurrence={occurrence} />;
  }

  return (
    <EditorPlaceholder title={t('events.editTitle')} query={query}>
      <EmptyState
        icon="calendar-clear"
        tone="event"
        title={t('events.missing.title')}
        message={t('events.missing.message')}
      />
    </EditorPlaceholder>
  );
};

/** `occurrenceStart` is an occurrence's `originalStart`; `initialValues` are event fields. */
const EventEditorScreen = ({ route }) => {
  const { eventId, occurrenceStart, initialValues } = route.params ?? {};
  if (!eventId) return <NewEventEditor initialValues={initialValues} />;

  // A tapped notification can replace the params of an editor that is already open.
  const key = `${eventId}:${occurrenceStart}`;
  return <StoredEventEditor key={key} eventId={eventId} originalStart={occurrenceStart} />;
};

export default EventEditorScreen;
