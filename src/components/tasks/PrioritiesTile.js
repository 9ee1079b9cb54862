import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PrioritiesFooter from './PrioritiesFooter';
import PriorityRow from './PriorityRow';
import { SIZES } from '../../constants/theme';
import { selectPriorities } from '../../domain/priorities';
import { isBlockRunning } from '../../domain/tasks';
import { usePendingIds } from '../../hooks/syncQueries';
import { useDayTasksQuery } from '../../hooks/taskQueries';
import { useTeamDirectory } from '../../hooks/teamQueries';
import { useNow, useToday } from '../../hooks/useClock';
import { useFrozenValue } from '../../hooks/useFrozenValue';
import { useOpenTask } from '../../hooks/useOpenTask';
import { usePalette } from '../../hooks/usePalette';
import { useTaskCheckboxes } from '../../hooks/useTaskCheckboxes';
import AppText from '../common/AppText';
import ErrorState from '../common/ErrorState';
import IconButton from '../common/IconButton';
import ProgressRing from '../common/ProgressRing';
import Skeleton from '../common/Skeleton';
import Tile from '../common/Tile';
import TileButton from '../common/TileButton';
import QuickAddSheet from '../quickAdd/QuickAddSheet';

const NO_DAY_TASKS = { tasks: [], overdueCount: 0, hasAnyTask: false };
const FOOTER_BUTTON_SIZE = 32;

const Progress = ({ doneCount, totalCount }) => {
  const { t } = useTranslation();
  const label = t('tasks.tile.progress', { doneCount, totalCount });

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <ProgressRing fraction={doneCount / totalCount} label={label} size={20} strokeWidth={4} />
    </>
  );
};

const Checklist = ({ tasks, now }) => {
  const { toggleTask, applyToggle, isHolding } = useTaskCheckboxes();
  const shownTasks = useFrozenValue(tasks, isHolding);
  const { getRights } = useTeamDirectory();
  const pendingIds = usePendingIds('task');
  const openTask = useOpenTask();

  return shownTasks.map((task, index) => (
    <PriorityRow
      key={task.id}
      task={applyToggle(task)}
      isFirst={index === 0}
      isRunning={isBlockRunning(task, now)}
      isPending={pendingIds.has(task.id)}
      canToggle={getRights(task).canChangeStatus}
      onToggle={toggleTask}
      onOpen={openTask}
    />
  ));
};

const PrioritiesTile = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const now = useNow();
  const today = useToday();
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);

  const query = useDayTasksQuery();
  const { tasks, overdueCount, hasAnyTask } = query.data ?? NO_DAY_TASKS;
  const { visibleTasks, doneCount, totalCount, otherCount } = useMemo(
    () => selectPriorities(tasks, { now, today }),
    [tasks, now, today],
  );
  const hasPriorities = totalCount > 0;
  const showsPrompt = query.isSuccess && !hasPriorities;

  const handleAdd = () =>
    navigation.navigate('TaskEditor', { initialValues: { priority: 'high', dueDate: today } });

  const quickAddProps = {
    icon: 'flash-outline',
    variant: 'tinted',
    label: t('quickAdd.title'),
    onPress: () => setIsQuickAddOpen(true),
  };

  return (
    <Tile
      icon="flag"
      iconColor={palette.danger.fill}
      title={t('tasks.tile.title')}
      status={
        hasPriorities ? (
          <Progress doneCount={doneCount} totalCount={totalCount} />
        ) : (
          showsPrompt && t('tasks.tile.prompt')
        )
      }
    >
      {query.isPending && <Skeleton height={SIZES.touchTarget} />}
      {query.isError && <ErrorState isCompact onRetry={query.refetch} />}
      {hasPriorities && <Checklist tasks={visibleTasks} now={now} />}

      {showsPrompt && (
        <View style={styles.prompt}>
          <TileButton
            variant="tinted"
            icon="add"
            label={t(hasAnyTask ? 'tasks.tile.add' : 'tasks.empty.action')}
            onPress={handleAdd}
            style={styles.promptButton}
          />
          <IconButton {...quickAddProps} />
        </View>
      )}

      {(hasPriorities || otherCount + overdueCount > 0) && (
        <PrioritiesFooter otherCount={otherCount} overdueCount={overdueCount}>
          {hasPriorities && (
            <>
              <IconButton {...quickAddProps} size={FOOTER_BUTTON_SIZE} />
              <IconButton
                icon="add"
                variant="tinted"
                size={FOOTER_BUTTON_SIZE}
                label={t('tasks.tile.add')}
                onPress={handleAdd}
              />
            </>
          )}
        </PrioritiesFooter>
      )}

      <QuickAddSheet isVisible={isQuickAddOpen} onClose={() => setIsQuickAddOpen(false)} />
    </Tile>
  );
};

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', gap: 8 },
  promptButton: { flex: 1 },
});

export default PrioritiesTile;
