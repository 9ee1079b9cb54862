import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import WaterGlass from './WaterGlass';
import WaterSheet from './WaterSheet';
import { getFillFraction, getWaterPercent, GLASS_ML } from '../../domain/hydration';
import { useLogWater, useTodayWater } from '../../hooks/waterQueries';
import AppText from '../common/AppText';
import Skeleton from '../common/Skeleton';
import Tile from '../common/Tile';
import TileButton from '../common/TileButton';
import TileError from '../common/TileError';

const WaterMeter = ({ totalMl, goalMl, onOpen }) => {
  const { t } = useTranslation();
  const isEmpty = totalMl === 0;

  return (
    <Pressable
      role="button"
      aria-label={t('water.meter', { total: totalMl, goal: goalMl })}
      accessibilityHint={t('water.meterHint')}
      onPress={onOpen}
      onLongPress={onOpen}
      style={({ pressed }) => [styles.meter, pressed && styles.pressed]}
    >
      <WaterGlass fraction={getFillFraction(totalMl, goalMl)} width={isEmpty ? 50 : 64} />
      <AppText variant="caption" color="textSecondary" align="center">
        <AppText variant="title3" style={styles.total}>
          {totalMl}
        </AppText>
        {t('water.goalSuffix', { goal: goalMl })}
      </AppText>
      {isEmpty && (
        <AppText variant="caption" align="center">
          {t('water.firstGlass')}
        </AppText>
      )}
    </Pressable>
  );
};

const AddGlassButton = memo(function AddGlassButton({ onLog, onOpen }) {
  const { t } = useTranslation();

  return (
    <TileButton
      label={t('water.addGlass', { amount: GLASS_ML })}
      accessibilityHint={t('water.addGlassHint')}
      variant="solid"
      tone="water"
      onPress={() => onLog(GLASS_ML)}
      onLongPress={onOpen}
    />
  );
});

const WaterTile = () => {
  const { t } = useTranslation();
  const water = useTodayWater();
  const logWater = useLogWater(water);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const { totalMl, goalMl } = water;
  const isLoaded = !water.isPending;
  const status = isLoaded ? t('water.percent', { percent: getWaterPercent(totalMl, goalMl) }) : '';
  const openSheet = useCallback(() => setIsSheetVisible(true), []);

  if (water.isError) {
    return (
      <Tile tone="water" icon="water" title={t('water.title')}>
        <TileError tone="water" onRetry={water.refetch} />
      </Tile>
    );
  }

  return (
    <Tile tone="water" icon="water" title={t('water.title')} status={status}>
      {water.isPending && <Skeleton height={104} />}
      {isLoaded && <WaterMeter totalMl={totalMl} goalMl={goalMl} onOpen={openSheet} />}

      <AddGlassButton onLog={logWater} onOpen={openSheet} />
      <WaterSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Tile>
  );
};

const styles = StyleSheet.create({
  meter: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 6 },
  pressed: { opacity: 0.7 },
  total: { fontSize: 20, lineHeight: 28, letterSpacing: -0.5 },
});

export default WaterTile;
