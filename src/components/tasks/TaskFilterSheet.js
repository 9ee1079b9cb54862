import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DueFilterSection from './DueFilterSection';
import FilterSection from './FilterSection';
import { getPriorityStyle } from './priorityStyles';
import TagFilterSection from './TagFilterSection';
import { sumNumbers } from '../../domain/numbers';
import { countActiveFilters } from '../../domain/taskFilters';
import { DONE_GROUP, MAX_TASK_COUNT } from '../../domain/taskGroups';
import { PRIORITIES, STATUSES } from '../../domain/tasks';
import { useTaskCountsQuery } from '../../hooks/taskQueries';
import { usePalette } from '../../hooks/usePalette';
import { useTaskCriteria } from '../../hooks/useTaskCriteria';
import { useTaskFilterStore } from '../../store/taskFilterStore';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Chip from '../common/Chip';
import Sheet from '../common/Sheet';
import TextAction from '../common/TextAction';
import TeamFilterSections from '../teams/TeamFilterSections';

const ShowTasksButton = ({ onPress }) => {
  const { t } = useTranslation();
  const { data: counts, isPending } = useTaskCountsQuery(useTaskCriteria().criteria);
  const count = sumNumbers(Object.values(counts ?? {}));
  const isCapped = counts?.[DONE_GROUP] >= MAX_TASK_COUNT;
  const label = t(isCapped ? 'tasks.filters.showMany' : 'tasks.filters.show', { count });

  return <Button label={label} isBusy={isPending} onPress={onPress} />;
};

const ResetAction = ({ count, onReset }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.reset}>
      {count > 0 && <Badge label={t('tasks.filters.activeCount', { count })} />}
      <TextAction
        variant="headline"
        label={t('tasks.filters.reset')}
        isDisabled={count === 0}
        onPress={onReset}
      />
    </View>
  );
};

/** Each choice applies at once; the button shows the number of matches and closes the sheet. */
const TaskFilterSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const filters = useTaskFilterStore((state) => state.filters);
  const { changeFilters, toggleFilter, resetFilters } = useTaskFilterStore.getState();

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('tasks.filters.title')}
      headerAction={<ResetAction count={countActiveFilters(filters)} onReset={resetFilters} />}
      footer={<ShowTasksButton onPress={onClose} />}
    >
      <FilterSection title={t('tasks.filters.priority')}>
        {PRIORITIES.map((priority) => (
          <Chip
            key={priority}
            label={t(`tasks.priorities.${priority}`)}
            isSelected={filters.priorities.includes(priority)}
            onPress={() => toggleFilter('priorities', priority)}
            {...getPriorityStyle(priority, palette)}
          />
        ))}
      </FilterSection>

      <FilterSection title={t('tasks.filters.status')}>
        {STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`tasks.statuses.${status}`)}
            icon={filters.statuses.includes(status) ? 'checkmark' : undefined}
            isSelected={filters.statuses.includes(status)}
            onPress={() => toggleFilter('statuses', status)}
          />
        ))}
      </FilterSection>

      <TeamFilterSections
        teamIds={filters.teamIds}
        assigneeIds={filters.assigneeIds}
        onChange={changeFilters}
      />
      <DueFilterSection filters={filters} onChange={changeFilters} />
      <TagFilterSection selectedTags={filters.tags} onToggle={(tag) => toggleFilter('tags', tag)} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  reset: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});

export default TaskFilterSheet;
