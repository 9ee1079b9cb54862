import { useCallback, useEffect, useMemo, useState } from 'react';

import Screen from '../components/common/Screen';
import QuickAddSheet from '../components/quickAdd/QuickAddSheet';
import CollapsedTaskHeader from '../components/tasks/CollapsedTaskHeader';
import PostponeSheet from '../components/tasks/PostponeSheet';
import TaskFilterSheet from '../components/tasks/TaskFilterSheet';
import TaskList from '../components/tasks/TaskList';
import TaskListHeader from '../components/tasks/TaskListHeader';
import { useCollapsingHeader } from '../hooks/useCollapsingHeader';
import { playMediumHaptic } from '../services/haptics';
import { useTaskFilterStore } from '../store/taskFilterStore';

const TasksScreen = ({ navigation }) => {
  const { isCollapsed, handleScroll } = useCollapsingHeader();
  const [openSheet, setOpenSheet] = useState(null);
  const [postponedTask, setPostponedTask] = useState(null);

  // The tab unmounts when the session ends. The next user starts without its filters.
  useEffect(() => useTaskFilterStore.getState().resetFiltersAndSearch, []);

  const handleAdd = useCallback(() => navigation.navigate('TaskEditor', {}), [navigation]);
  const handleQuickAdd = useCallback(() => setOpenSheet('quickAdd'), []);
  const handleCloseSheet = () => setOpenSheet(null);

  const handlePostpone = useCallback((task) => {
    playMediumHaptic();
    setPostponedTask(task);
  }, []);

  const header = useMemo(
    () => <TaskListHeader onAdd={handleAdd} onOpenFilters={() => setOpenSheet('filters')} />,
    [handleAdd],
  );

  return (
    <Screen>
      <TaskList
        header={header}
        onScroll={handleScroll}
        onAdd={handleAdd}
        onQuickAdd={handleQuickAdd}
        onPostpone={handlePostpone}
      />

      <CollapsedTaskHeader isVisible={isCollapsed} onAdd={handleAdd} onQuickAdd={handleQuickAdd} />

      <TaskFilterSheet isVisible={openSheet === 'filters'} onClose={handleCloseSheet} />
      <QuickAddSheet isVisible={openSheet === 'quickAdd'} onClose={handleCloseSheet} />
      <PostponeSheet task={postponedTask} onClose={() => setPostponedTask(null)} />
    </Screen>
  );
};

export default TasksScreen;
