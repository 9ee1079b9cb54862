import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FocusControls from './FocusControls';
import FocusDial from './FocusDial';
import FocusTaskSheet from './FocusTaskSheet';
import { getEndTime } from '../../domain/focus';
import { useFocusOverviewQuery } from '../../hooks/focusQueries';
import { useFormatters } from '../../hooks/useFormatters';
import Skeleton from '../common/Skeleton';
import Tile from '../common/Tile';
import TileError from '../common/TileError';

/** Keeps the screen on while it is mounted. */
const KeepAwake = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

const getStatus = (t, { session, finishedCount }) => {
  if (session?.state === 'running') return t('focus.on');
  return finishedCount > 0 ? t('focus.doneCount', { count: finishedCount }) : '';
};

const FocusTimer = ({ session, task, hasHistory }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isRunning = session?.state === 'running';

  const getCaption = () => {
    if (isRunning) return t('focus.ends', { time: formatTime(getEndTime(session)) });
    if (session) return t('focus.paused');
    return t(hasHistory ? 'focus.ready' : 'focus.tryIt');
  };

  return (
    <>
      {isRunning && <KeepAwake />}
      <FocusDial
        session={session}
        task={task}
        caption={getCaption()}
        onPress={() => setIsSheetVisible(true)}
      />
      <FocusControls session={session} />
      <FocusTaskSheet
        isVisible={isSheetVisible}
        session={session}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const FocusTile = () => {
  const { t } = useTranslation();
  const { data: overview, isPending, refetch } = useFocusOverviewQuery();

  return (
    <Tile
      tone="focus"
      icon="hourglass-outline"
      title={t('focus.title')}
      status={overview ? getStatus(t, overview) : ''}
    >
      {isPending && <Skeleton isOnGradient height={160} />}
      {overview && <FocusTimer {...overview} />}
      {!isPending && !overview && <TileError tone="focus" onRetry={refetch} />}
    </Tile>
  );
};

export default FocusTile;
