import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useHabitSummary, useToggleHabit } from '../../hooks/habitQueries';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import Checkbox from '../common/Checkbox';
import Icon from '../common/Icon';
import PressableScale from '../common/PressableScale';
import TileRow from '../common/TileRow';

const HabitTileRow = ({ entry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const toggleHabit = useToggleHabit();
  const { currentStreak } = useHabitSummary(entry);

  const { id: habitId, title } = entry.habit;
  const isDone = entry.todayStatus === 'done';
  const streak = t('habits.tile.streak', { count: currentStreak });

  return (
    <TileRow style={styles.row}>
      <PressableScale
        label={t('habits.tile.rowLabel', { title, count: currentStreak })}
        onPress={() => navigation.navigate('HabitDetail', { habitId })}
        style={styles.titles}
      >
        <AppText variant="buttonCompact" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.streak}>
          <Icon name={isDone ? 'flame' : 'flame-outline'} size={12} color="streak" />
          <AppText variant="caption" color="streak" numberOfLines={1} style={styles.streakText}>
            {streak}
          </AppText>
        </View>
      </PressableScale>
      <Checkbox
        label={t('habits.checkInLabel', { title })}
        isChecked={isDone}
        size={26}
        color={palette.streak.fill}
        ringColor={palette.streak.fill}
        onChange={() => toggleHabit(habitId)}
      />
    </TileRow>
  );
};

const styles = StyleSheet.create({
  row: { gap: 4, paddingVertical: 0 },
  titles: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  streakText: { flexShrink: 1 },
});

export default memo(HabitTileRow);
