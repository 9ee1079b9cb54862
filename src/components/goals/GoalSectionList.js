import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import GoalCard from './GoalCard';
import { SPACING } from '../../constants/theme';
import { buildSectionRows } from '../../domain/goalSections';
import { usePendingIds } from '../../hooks/syncQueries';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWindowMetrics } from '../../hooks/useWindowMetrics';
import { describeCategoryContent, getCategoryTone } from '../categories/categoryPresentation';
import AppText from '../common/AppText';
import RecyclingList from '../common/RecyclingList';
import SectionHeader from '../common/SectionHeader';
import HabitCard from '../habits/HabitCard';

/** Below this window width, two goal cards do not fit in one row. */
const MIN_PAIRED_WIDTH = 375;

/** With FlashList's default anchoring, a section inserted at the top would start off screen. */
const NO_SCROLL_ANCHORING = { disabled: true };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

const CategoryHeader = ({ category, goalCount, habitCount }) => {
  const { t } = useTranslation();

  return (
    <SectionHeader
      title={category?.name ?? t('categories.uncategorised')}
      dotTone={category ? getCategoryTone(category) : 'neutral'}
      style={styles.sectionHeader}
    >
      <AppText variant="caption" color="textSecondary" style={styles.counts}>
        {describeCategoryContent(t, { goalCount, habitCount })}
      </AppText>
    </SectionHeader>
  );
};

/** Goal and habit cards under their category. Other props go to the `FlashList`. */
const GoalSectionList = ({ sections, onOpenGoal, ...listProps }) => {
  const isLargeText = useIsLargeText();
  const canPairGoals = useWindowMetrics().width >= MIN_PAIRED_WIDTH && !isLargeText;
  const pendingGoalIds = usePendingIds('goal');
  const pendingHabitIds = usePendingIds('habit');
  const rows = useMemo(
    () => buildSectionRows(sections ?? [], { canPairGoals }),
    [sections, canPairGoals],
  );

  const renderRow = ({ item: { type, category, goalCount, habitCount, goals, entry } }) => {
    if (type === 'header') {
      return <CategoryHeader category={category} goalCount={goalCount} habitCount={habitCount} />;
    }

    return (
      <View style={styles.cardRow}>
        {type === 'habit' && (
          <HabitCard entry={entry} isPending={pendingHabitIds.has(entry.habit.id)} />
        )}
        {goals?.map((goal) => (
          <GoalCard
            key={goal.id}
            goal={goal}
            tone={getCategoryTone(category)}
            isCompact={goals.length > 1}
            isPending={pendingGoalIds.has(goal.id)}
            onOpen={onOpenGoal}
          />
        ))}
      </View>
    );
  };

  return (
    <RecyclingList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.scrollEnd },
  sectionHeader: { marginTop: 2, marginBottom: 4 },
  counts: { flexShrink: 0 },
  cardRow: { flexDirection: 'row', gap: SPACING.cardGap, paddingBottom: SPACING.cardGap },
});

export default GoalSectionList;
