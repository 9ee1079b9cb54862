import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import CollapsedHeader from '../components/common/CollapsedHeader';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import QuickAddSheet from '../components/quickAdd/QuickAddSheet';
import PostponeSheet from '../components/tasks/PostponeSheet';
import TaskFilterSheet from '../components/tasks/TaskFilterSheet';
import TaskList from '../components/tasks/TaskList';
import TaskListHeader from '../components/tasks/TaskListHeader';
import { OVERDUE_GROUP } from '../domain/taskGroups';
import { joinDetails } from '../domain/text';
import { useTaskCountsQuery } from '../hooks/taskQueries';
import { useToday } from '../hooks/useClock';
import { useCollapsingHeader } from '../hooks/useCollapsingHeader';
import { playMediumHaptic } from '../services/haptics';
import { useTaskFilterStore } from '../store/taskFilterStore';

/** Returns "3 left today · 2 overdue", whatever the filters. */
const useDaySummary = () => {
  const { t } = useTranslation();
  const today = useToday();
  const { data: counts } = useTaskCountsQuery({});
  if (!counts) return ' ';

  const parts = [
    counts[today] && t('tasks.summary.left', { count: counts[today] }),
    counts[OVERDUE_GROUP] && t('tasks.summary.overdue', { count: counts[OVERDUE_GROUP] }),
  ];
  return joinDetails(parts) || t('tasks.summary.clear');
};

const TasksScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const summary = useDaySummary();
  const { isCollapsed, handleScroll } = useCollapsingHeader();
  const [openSheet, setOpenSheet] = useState(null);
  const [postponedTask, setPostponedTask] = useState(null);

  // The tab unmounts when the session ends. The next user starts without its filters.
  useEffect(() => useTaskFilterStore.getState().resetFiltersAndSearch, []);

  const handleAdd = () => navigation.navigate('TaskEditor', {});
  const handleQuickAdd = useCallback(() => setOpenSheet('quickAdd'), []);
  const handleCloseSheet = () => setOpenSheet(null);

  const handlePostpone = useCallback((task) => {
    playMediumHaptic();
    setPostponedTask(task);
  }, []);

  return (
    <Screen>
      <TaskList
        header={
          <TaskListHeader
            summary={summary}
            onAdd={handleAdd}
            onOpenFilters={() => setOpenSheet('filters')}
          />
        }
        onScroll={handleScroll}
        onAdd={handleAdd}
        onQuickAdd={handleQuickAdd}
        onPostpone={handlePostpone}
      />

      <CollapsedHeader isVisible={isCollapsed} title={t('tasks.title')} subtitle={summary}>
        <IconButton
          icon="flash-outline"
          variant="tinted"
          size={36}
          label={t('quickAdd.title')}
          onPress={handleQuickAdd}
        />
        <IconButton
          icon="add"
          variant="solid"
          size={36}
          label={t('tasks.add')}
          onPress={handleAdd}
        />
      </CollapsedHeader>

      <TaskFilterSheet isVisible={openSheet === 'filters'} onClose={handleCloseSheet} />
      <QuickAddSheet isVisible={openSheet === 'quickAdd'} onClose={handleCloseSheet} />
      <PostponeSheet task={postponedTask} onClose={() => setPostponedTask(null)} />
    </Screen>
  );
};

export default TasksScreen;
