import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';

const GoalsEmptyState = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.container}>
      <EmptyState
        icon="trophy"
        title={t('goals.empty.title')}
        message={t('goals.empty.message')}
        style={styles.statement}
      />
      <View style={styles.buttons}>
        <Button
          icon="trophy"
          label={t('goals.empty.addGoal')}
          onPress={() => navigation.navigate('GoalEditor')}
        />
        <Button
          icon="flame"
          tone="streakButton"
          label={t('habits.start')}
          onPress={() => navigation.navigate('HabitEditor')}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: 72 },
  statement: { paddingBottom: 20 },
  buttons: { gap: SPACING.cardGap, minWidth: 220 },
});

export default GoalsEmptyState;
