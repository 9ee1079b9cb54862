import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToggleHabit } from '../../hooks/habitQueries';
import Badge from '../common/Badge';
import Button from '../common/Button';

const APPEARANCES = {
  due: { labelKey: 'habits.checkIn', tone: 'streakButton' },
  done: { labelKey: 'habits.done', icon: 'checkmark', tone: 'streak', variant: 'tinted' },
  skipped: { labelKey: 'habits.skipped', icon: 'arrow-forward', variant: 'muted' },
};

/** Checks `habit` for today, or undoes that check. On an unscheduled day it is a plain label. */
const CheckInButton = ({ habit, todayStatus }) => {
  const { t } = useTranslation();
  const toggleHabit = useToggleHabit();

  if (todayStatus === 'unscheduled')
    return <Badge tone="neutral" icon="moon" label={t('habits.restDay')} />;

  const { labelKey, ...appearance } = APPEARANCES[todayStatus];

  return (
    <Button
      isCompact
      role="checkbox"
      label={t(labelKey)}
      aria-label={t('habits.checkInLabel', { title: habit.title })}
      aria-checked={todayStatus === 'done'}
      onPress={() => toggleHabit(habit.id)}
      style={styles.button}
      {...appearance}
    />
  );
};

const styles = StyleSheet.create({
  button: { minWidth: 90, paddingHorizontal: 14 },
});

export default CheckInButton;
