import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FilterButton from './FilterButton';
import QuickFilters from './QuickFilters';
import TaskSearchBar from './TaskSearchBar';
import { SPACING } from '../../constants/theme';
import { useDaySummary } from '../../hooks/useDaySummary';
import IconButton from '../common/IconButton';
import TabHeader from '../common/TabHeader';
import SyncIndicator from '../sync/SyncIndicator';
import TeamsButton from '../teams/TeamsButton';

const TaskListHeader = ({ onAdd, onOpenFilters }) => {
  const { t } = useTranslation();
  const summary = useDaySummary();

  return (
    <>
      <View style={styles.controls}>
        <TabHeader label={summary} title={t('tasks.title')}>
          <TeamsButton />
          <IconButton icon="add" variant="solid" label={t('tasks.add')} onPress={onAdd} />
        </TabHeader>
        <SyncIndicator />
        <View style={styles.searchRow}>
          <TaskSearchBar />
          <FilterButton onPress={onOpenFilters} />
        </View>
      </View>
      <QuickFilters />
    </>
  );
};

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SPACING.screen },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});

export default TaskListHeader;
