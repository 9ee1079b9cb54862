import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import PresetChips from './PresetChips';
import WaterGoalInput from './WaterGoalInput';
import { LIMITS } from '../../constants/limits';
import { getFillFraction, GLASS_ML, parseWaterAmount } from '../../domain/hydration';
import { clampNumber, parseDecimal } from '../../domain/numbers';
import { useWindowMetrics } from '../../hooks/useWindowMetrics';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FieldError from '../common/FieldError';
import Stepper from '../common/Stepper';
import WaterGlass from '../water/WaterGlass';

const STEP_ML = 50;
const PRESETS_ML = [1500, 2000, 2500, 3000];
const FULL_GLASS_GOAL_ML = 3200;

// The drawing takes the height that the rest of an onboarding step leaves.
const getGlassWidth = ({ height, fontScale }) =>
  clampNumber((height - 590 * fontScale) * 0.7, 64, 176);

const GlassCount = ({ goalMl }) => {
  const { t } = useTranslation();
  const key = goalMl % GLASS_ML === 0 ? 'glasses' : 'aboutGlasses';

  return (
    <AppText variant="label" color="water" align="center">
      {t(`settings.waterGoal.${key}`, { count: Math.round(goalMl / GLASS_ML), amount: GLASS_ML })}
    </AppText>
  );
};

/** Edits `preferences.waterGoalMl`. Calls `onChange` with it, as null while the text is invalid. */
const WaterGoalEditor = ({ preferences: { waterGoalMl }, onChange }) => {
  const { t } = useTranslation();
  const dimensions = useWindowMetrics();
  const [text, setText] = useState(String(waterGoalMl));

  const label = t('settings.waterGoal.label');
  const isValid = waterGoalMl !== null;

  const changeText = (nextText) => {
    setText(nextText);
    onChange({ waterGoalMl: parseWaterAmount(nextText, LIMITS.waterGoalMl) });
  };
  const changeGoal = (goalMl) => changeText(String(goalMl));

  return (
    <>
      <Card tone="water" style={styles.card}>
        <WaterGlass
          fraction={getFillFraction(waterGoalMl ?? 0, FULL_GLASS_GOAL_ML)}
          width={getGlassWidth(dimensions)}
        />
        <Stepper
          label={label}
          tone="water"
          value={parseDecimal(text) ?? 0}
          step={STEP_ML}
          buttonSize={48}
          {...LIMITS.waterGoalMl}
          onChange={changeGoal}
          style={styles.stepper}
        >
          <WaterGoalInput text={text} onChangeText={changeText} />
          {isValid && <GlassCount goalMl={waterGoalMl} />}
        </Stepper>
        {!isValid && (
          <FieldError
            message={t('water.sheet.invalidAmount', LIMITS.waterGoalMl)}
            style={styles.error}
          />
        )}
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
  error: { alignSelf: 'stretch', marginTop: -10, paddingHorizontal: 8 },
  stepper: { width: '100%', maxWidth: 316 },
});

export default WaterGoalEditor;
