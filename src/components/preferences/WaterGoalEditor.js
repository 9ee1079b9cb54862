import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import AmountText from './AmountText';
import PresetChips from './PresetChips';
import { LIMITS } from '../../constants/limits';
import { clampNumber } from '../../domain/numbers';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Stepper from '../common/Stepper';
import WaterGlass from '../water/WaterGlass';

const GLASS_ML = 250;
const STEP_ML = 50;
const PRESETS_ML = [1500, 2000, 2500, 3000];
const FULL_GLASS_GOAL_ML = 3200;

// The drawing takes the height that the rest of an onboarding step leaves.
const getGlassWidth = (windowHeight) => clampNumber((windowHeight - 590) * 0.7, 64, 176);

/** Edits `preferences.waterGoalMl`. Calls `onChange` with the changed preferences. */
const WaterGoalEditor = ({ preferences: { waterGoalMl }, onChange }) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  const label = t('settings.waterGoal.label');
  const glassesKey = waterGoalMl % GLASS_ML === 0 ? 'glasses' : 'aboutGlasses';
  const glassCount = Math.round(waterGoalMl / GLASS_ML);
  const changeGoal = (goalMl) => onChange({ waterGoalMl: goalMl });

  return (
    <>
      <Card tone="water" style={styles.card}>
        <WaterGlass
          fraction={Math.min(waterGoalMl / FULL_GLASS_GOAL_ML, 1)}
          width={getGlassWidth(height)}
        />
        <Stepper
          label={label}
          tone="water"
          value={waterGoalMl}
          step={STEP_ML}
          buttonSize={48}
          {...LIMITS.waterGoalMl}
          onChange={changeGoal}
          style={styles.stepper}
        >
          <AmountText amount={waterGoalMl} unit={t('settings.waterGoal.unit')} />
          <AppText variant="label" color="water" align="center">
            {t(`settings.waterGoal.${glassesKey}`, { count: glassCount, amount: GLASS_ML })}
          </AppText>
        </Stepper>
      </Card>

      <PresetChips
        label={label}
        tone="water"
        presets={PRESETS_ML}
        value={waterGoalMl}
        formatPreset={(amount) => t('settings.waterGoal.amount', { amount })}
        onChange={changeGoal}
      />
    </>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 18, paddingTop: 28, paddingBottom: 20, paddingHorizontal: 12 },
  stepper: { width: '100%', maxWidth: 316 },
});

export default WaterGoalEditor;
