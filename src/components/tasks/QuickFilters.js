import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { mergeTags } from '../../domain/tags';
import { countActiveFilters } from '../../domain/taskFilters';
import { useTags } from '../../hooks/taskQueries';
import { useTeamDirectory } from '../../hooks/teamQueries';
import { useTaskFilterStore } from '../../store/taskFilterStore';
import Chip from '../common/Chip';

const TAG_CHIP_COUNT = 6;

/** One-tap shortcuts to the most used filters. */
const QuickFilters = () => {
  const { t } = useTranslation();
  const filters = useTaskFilterStore((state) => state.filters);
  const { changeFilters, toggleFilter, resetFilters } = useTaskFilterStore.getState();
  const tags = mergeTags(useTags().slice(0, TAG_CHIP_COUNT), filters.tags);
  const myMemberIds = useTeamDirectory().teams.map((team) => team.membership.id);
  const isAssignedToMe = myMemberIds.every((id) => filters.assigneeIds.includes(id));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      <Chip
        isSolid
        label={t('tasks.filters.all')}
        isSelected={countActiveFilters(filters) === 0}
        onPress={resetFilters}
      />
      <Chip
        isSolid
        icon="flag-outline"
        label={t('tasks.priorities.high')}
        isSelected={filters.priorities.includes('high')}
        onPress={() => toggleFilter('priorities', 'high')}
      />
      {myMemberIds.length > 0 && (
        <Chip
          isSolid
          label={t('tasks.filters.assignedToMe')}
          isSelected={isAssignedToMe}
          onPress={() => changeFilters({ assigneeIds: isAssignedToMe ? [] : myMemberIds })}
        />
      )}
      {tags.map((tag) => (
        <Chip
          key={tag}
          isSolid
          label={`#${tag}`}
          isSelected={filters.tags.includes(tag)}
          onPress={() => toggleFilter('tags', tag)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: SPACING.screen, paddingTop: 10, paddingBottom: 4 },
});

export default memo(QuickFilters);
