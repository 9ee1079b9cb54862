import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AgendaRow from './AgendaRow';
import { RADII } from '../../constants/theme';
import { mapItemTask } from '../../domain/calendarItems';
import { useDayScheduleQuery } from '../../hooks/calendarQueries';
import { useAddItemState, useOpenItem } from '../../hooks/useCalendarItems';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useTaskCheckboxes } from '../../hooks/useTaskCheckboxes';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Skeleton from '../common/Skeleton';

const PAGE_SIZE = 20;

const AgendaList = ({ schedule }) => {
  const { t } = useTranslation();
  const { openNewEvent } = useEventNavigation();
  const addItemState = useAddItemState();
  const openItem = useOpenItem();
  const { toggleTask, applyToggle } = useTaskCheckboxes();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  const items = useMemo(
    () =>
      [...schedule.allDayItems, ...schedule.segments, ...schedule.untimedItems].map(addItemState),
    [schedule, addItemState],
  );

  if (items.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear"
        tone="event"
        title={t('calendar.empty.title')}
        message={t('calendar.empty.message')}
        actionLabel={t('calendar.empty.action')}
        actionIcon="add"
        onAction={() => openNewEvent(schedule.date)}
        style={styles.empty}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        {items.slice(0, rowLimit).map((item, index) => (
          <AgendaRow
            key={item.key}
            item={mapItemTask(item, applyToggle)}
            date={schedule.date}
            hasDivider={index > 0}
            onOpen={openItem}
            onToggle={toggleTask}
          />
        ))}
        {items.length > rowLimit && (
          <Button
            isCompact
            variant="plain"
            label={t('calendar.showMore', { count: items.length - rowLimit })}
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
          />
        )}
      </View>
    </Card>
  );
};

const Agenda = ({ date }) => {
  const { data: schedule, isPending, isError, refetch } = useDayScheduleQuery(date);

  return (
    <>
      {isPending && <Skeleton count={3} />}
      {isError && <ErrorState isCompact onRetry={refetch} />}
      {schedule && <AgendaList schedule={schedule} />}
    </>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0 },
  clip: { borderRadius: RADII.card, overflow: 'hidden' },
  empty: { paddingVertical: 8 },
});

export default Agenda;
