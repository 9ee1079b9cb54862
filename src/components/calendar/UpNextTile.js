import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CalendarLeaf from './CalendarLeaf';
import UpNextRow from './UpNextRow';
import { countMinutesBetween } from '../../domain/dates';
import { getStartDate } from '../../domain/eventTimes';
import { UP_NEXT_LIMIT, useUpNextQuery } from '../../hooks/eventQueries';
import { useNow, useToday } from '../../hooks/useClock';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimezone } from '../../hooks/useUser';
import AppText from '../common/AppText';
import Skeleton from '../common/Skeleton';
import Tile from '../common/Tile';
import TileButton from '../common/TileButton';

const ROW_GAP = 5;

/** Returns how soon `occurrence` starts, if that is today. */
const useStartStatus = (occurrence) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const timezone = useTimezone();
  const today = useToday();
  const now = useNow();

  if (!occurrence || occurrence.allDay || getStartDate(occurrence, timezone) > today) return null;
  if (occurrence.start <= now) return t('calendar.upNext.now');

  const duration = formatDuration(Math.ceil(countMinutesBetween(now, occurrence.start)));
  return t('calendar.upNext.startsIn', { duration });
};

const UpNextTile = () => {
  const { t } = useTranslation();
  const { openNewEvent, openOccurrence } = useEventNavigation();
  const { data: occurrences = [], isPending, isError, isSuccess, refetch } = useUpNextQuery();
  const status = useStartStatus(occurrences[0]);
  const today = useToday();
  const isEmpty = occurrences.length === 0;

  return (
    <Tile tone="event" icon="calendar-clear" title={t('calendar.upNext.title')} status={status}>
      {isPending && <Skeleton count={UP_NEXT_LIMIT} height={50} gap={ROW_GAP} />}
      <View style={styles.rows}>
        {occurrences.map((occurrence, index) => (
          <UpNextRow
            key={occurrence.key}
            occurrence={occurrence}
            isFirst={index === 0}
            onOpen={openOccurrence}
          />
        ))}
      </View>
      {isEmpty && !isPending && (
        <View style={styles.prompt}>
          <CalendarLeaf date={today} />
          <AppText variant="footnote" align="center">
            {t(isError ? 'common.loadError.title' : 'calendar.upNext.empty')}
          </AppText>
        </View>
      )}
      {isEmpty && isError && (
        <TileButton tone="event" label={t('common.tryAgain')} onPress={() => refetch()} />
      )}
      {isSuccess && occurrences.length < UP_NEXT_LIMIT && (
        <TileButton
          icon="add"
          tone="event"
          label={t('calendar.upNext.add')}
          onPress={() => openNewEvent(today)}
        />
      )}
    </Tile>
  );
};

const styles = StyleSheet.create({
  rows: { gap: ROW_GAP },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingBottom: 8 },
});

export default UpNextTile;
