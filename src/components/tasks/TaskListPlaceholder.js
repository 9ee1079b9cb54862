import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useTaskFilterStore } from '../../store/taskFilterStore';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Skeleton from '../common/Skeleton';
import TextAction from '../common/TextAction';

/** What the list shows in place of rows: loading, a failure, no matches or no tasks. */
const TaskListPlaceholder = ({ query, isFiltered, onAdd, onQuickAdd }) => {
  const { t } = useTranslation();
  const resetFiltersAndSearch = useTaskFilterStore((state) => state.resetFiltersAndSearch);

  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.isPending || query.isPlaceholderData) {
    return <Skeleton count={6} radius={RADII.card} style={styles.skeleton} />;
  }

  if (isFiltered) {
    return (
      <EmptyState
        icon="search"
        title={t('tasks.noMatches.title')}
        message={t('tasks.noMatches.message')}
        actionLabel={t('tasks.noMatches.action')}
        onAction={resetFiltersAndSearch}
        style={styles.empty}
      />
    );
  }

  return (
    <>
      <EmptyState
        icon="checkmark-done"
        title={t('tasks.empty.title')}
        message={t('tasks.empty.message')}
        actionLabel={t('tasks.empty.action')}
        actionIcon="add"
        onAction={onAdd}
        style={styles.empty}
      />
      <TextAction
        label={t('quickAdd.title')}
        icon="flash-outline"
        onPress={onQuickAdd}
        style={styles.quickAdd}
      />
    </>
  );
};

const styles = StyleSheet.create({
  skeleton: { margin: SPACING.screen },
  empty: { paddingTop: 72, paddingBottom: 20 },
  quickAdd: { alignSelf: 'center' },
});

export default TaskListPlaceholder;
