import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { listGoalSteps, roundGoalValue, stepGoalValue } from '../../domain/goals';
import { useFormatters } from '../../hooks/useFormatters';
import { useGoalAmountFormatter } from '../../hooks/useGoalAmountFormatter';
import { useWindowMetrics } from '../../hooks/useWindowMetrics';
import { playLightHaptic } from '../../services/haptics';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import BareInput from '../common/BareInput';
import Chip from '../common/Chip';
import FieldError from '../common/FieldError';
import ProgressRing from '../common/ProgressRing';
import Stepper from '../common/Stepper';

const MAX_RING_SIZE = 190;
const MAX_CHIP_UNIT_LENGTH = 3;
const BUTTON_SIZE = 54;
const RING_CLEARANCE = 2 * (SPACING.sheet + BUTTON_SIZE + 8);

const getInputVariant = (text) => {
  if (text.length <= 4) return 'display';
  return text.length <= 7 ? 'title1' : 'title3';
};

/** The ring and its controls. `text` is the content of the input; `value` is its valid number. */
const GoalStepper = ({ goal, tone, text, value, error, onChangeText }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatAmount = useGoalAmountFormatter();
  const ringSize = Math.min(useWindowMetrics().width - RING_CLEARANCE, MAX_RING_SIZE);
  const inputRef = useRef(null);

  const steps = listGoalSteps(goal.target);
  const change = roundGoalValue(value - goal.current);
  const changeUnit = goal.unit.length <= MAX_CHIP_UNIT_LENGTH ? goal.unit : '';
  const formatChange = (amount) =>
    `${amount < 0 ? '−' : '+'}${formatAmount(Math.abs(amount), changeUnit)}`;

  const handleStep = (step) => {
    playLightHaptic();
    onChangeText(formatNumber(stepGoalValue(value, step, goal.target)));
  };

  return (
    <>
      <Stepper
        label={t('goals.stepper.progress')}
        value={value}
        step={steps[0]}
        max={goal.target}
        tone={tone}
        variant="muted"
        increaseVariant="solid"
        buttonSize={BUTTON_SIZE}
        style={styles.stepper}
        onChange={(nextValue) => onChangeText(formatNumber(nextValue))}
      >
        <ProgressRing
          fraction={value / goal.target}
          tone={tone}
          endDotColor="surface"
          size={ringSize}
          strokeWidth={15}
        >
          <BareInput
            ref={inputRef}
            label={t('goals.stepper.currentValue')}
            variant={getInputVariant(text)}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            value={text}
            onChangeText={onChangeText}
            style={styles.input}
          />
          <AppText
            variant="label"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.target}
          >
            {t('goals.ofTarget', { target: formatAmount(goal.target, goal.unit) })}
          </AppText>
          <View style={styles.change}>
            {change !== 0 && <Badge tone={tone} label={formatChange(change)} />}
          </View>
        </ProgressRing>
      </Stepper>

      <FieldError message={error} />

      <View style={styles.chips}>
        {steps.map((step) => (
          <Chip
            key={step}
            label={formatChange(step)}
            onPress={() => handleStep(step)}
            style={styles.chip}
          />
        ))}
        <Chip
          icon="keypad"
          label={t('goals.stepper.setValue')}
          onPress={() => inputRef.current.focus()}
          style={styles.chip}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  stepper: { marginTop: 8 },
  input: { width: '70%', minHeight: 48, marginTop: 10, textAlign: 'center' },
  target: { maxWidth: '74%' },
  change: { maxWidth: '56%', minHeight: SIZES.badge, marginTop: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginVertical: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 10 },
});

export default GoalStepper;
