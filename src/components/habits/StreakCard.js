import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ProgressRing from '../common/ProgressRing';

const describeStreak = (t, { currentStreak, bestStreak }) => {
  if (bestStreak === 0) return t('habits.detail.firstStreak');
  if (currentStreak === 0) return t('habits.detail.brokenStreak', { count: bestStreak });
  if (currentStreak === bestStreak) return t('habits.detail.bestStreakNow');
  return t('habits.detail.toBeatBest', { count: bestStreak - currentStreak + 1 });
};

/** The current streak, with a ring that fills as it approaches the best one. */
const StreakCard = ({ currentStreak, bestStreak }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLargeText = useIsLargeText();

  return (
    <Card accessible tone="streak" style={[styles.card, isLargeText && styles.stacked]}>
      <LinearGradient
        colors={[palette.streak.container, palette.heatMap[1]]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      />
      <ProgressRing
        fraction={currentStreak / Math.max(bestStreak, 1)}
        tone="streak"
        trackColor="inset"
        strokeWidth={9}
      >
        <Icon
          name={currentStreak > 0 ? 'flame' : 'flame-outline'}
          size={40}
          color={palette.streak.fill}
        />
      </ProgressRing>

      <View style={styles.text}>
        <View style={styles.headline}>
          <AppText variant="display" maxFontSizeMultiplier={1.3}>
            {currentStreak}
          </AppText>
          <AppText variant="title3">
            {t('habits.detail.daysInARow', { count: currentStreak })}
          </AppText>
        </View>
        <AppText variant="footnote">{describeStreak(t, { currentStreak, bestStreak })}</AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 15,
    paddingHorizontal: 19,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 8 },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADII.card, opacity: 0.7 },
  text: { flexShrink: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});

export default StreakCard;
