import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AmountText from './AmountText';
import PresetChips from './PresetChips';
import { LIMITS } from '../../constants/limits';
import { RADII } from '../../constants/theme';
import { MINUTES_PER_HOUR } from '../../domain/dates';
import FocusGradient from '../common/FocusGradient';
import ProgressRing from '../common/ProgressRing';
import Stepper from '../common/Stepper';

const STEP_MIN = 5;
const PRESETS_MIN = [15, 25, 45, 60];

/** The minimum is not a multiple of the step, so a step up from it returns to the multiples. */
const snapToStep = (minutes) =>
  Math.max(Math.round(minutes / STEP_MIN) * STEP_MIN, LIMITS.focusMin.min);

/** Edits `preferences.focusMin`. Calls `onChange` with the changed preferences. */
const FocusLengthEditor = ({ preferences: { focusMin }, onChange }) => {
  const { t } = useTranslation();
  const label = t('settings.focusLength.label');

  return (
    <>
      <View style={styles.card}>
        <FocusGradient style={styles.gradient} />
        <Stepper
          label={label}
          tone="focus"
          variant="tinted"
          buttonSize={48}
          value={focusMin}
          step={STEP_MIN}
          {...LIMITS.focusMin}
          onChange={(minutes) => onChange({ focusMin: snapToStep(minutes) })}
        >
          <ProgressRing fraction={focusMin / MINUTES_PER_HOUR} tone="focus" size={148}>
            <AmountText
              amount={focusMin}
              unit={t('settings.focusLength.unit')}
              color="white"
              unitColor="focusAccent"
            />
          </ProgressRing>
        </Stepper>
      </View>

      <PresetChips
        label={label}
        presets={PRESETS_MIN}
        value={focusMin}
        formatPreset={(count) => t('format.minutes', { count })}
        onChange={(minutes) => onChange({ focusMin: minutes })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 24 },
  gradient: { borderRadius: RADII.card },
});

export default FocusLengthEditor;
