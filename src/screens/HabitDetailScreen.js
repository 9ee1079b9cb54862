import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '../components/common/EmptyState';
import ErrorState from '../components/common/ErrorState';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import Skeleton from '../components/common/Skeleton';
import StackHeader from '../components/common/StackHeader';
import HabitOverview from '../components/habits/HabitOverview';
import { RADII, SPACING } from '../constants/theme';
import { useCategoriesQuery } from '../hooks/categoryQueries';
import { useHabitLogQuery } from '../hooks/habitQueries';

const HabitDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { habitId } = route.params;
  const { data: habitLog, isError, refetch } = useHabitLogQuery(habitId);
  const { data: categories } = useCategoriesQuery();

  const category = categories?.find(({ id }) => id === habitLog?.habit.categoryId);
  const handleEdit = () => navigation.navigate('HabitEditor', { habitId });

  return (
    <Screen hasBottomInset>
      <StackHeader title={habitLog?.habit.title ?? t('habits.title')} subtitle={category?.name}>
        {habitLog && (
          <IconButton icon="create-outline" label={t('habits.editor.edit')} onPress={handleEdit} />
        )}
      </StackHeader>

      {isError && (
        <ErrorState isCompact={Boolean(habitLog)} onRetry={refetch} style={styles.state} />
      )}
      {habitLog === undefined && !isError && (
        <Skeleton count={3} height={144} radius={RADII.card} style={styles.state} />
      )}
      {habitLog === null && (
        <EmptyState
          icon="flame"
          tone="streak"
          title={t('habits.detail.missing')}
          actionLabel={t('habits.detail.goBack')}
          onAction={navigation.goBack}
        />
      )}
      {habitLog && <HabitOverview {...habitLog} onEdit={handleEdit} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  state: { marginHorizontal: SPACING.screen, marginBottom: SPACING.cardGap },
});

export default HabitDetailScreen;
