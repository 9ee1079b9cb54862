import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from './IconButton';
import { clampNumber } from '../../domain/numbers';
import { playLightHaptic } from '../../services/haptics';

/**
 * Minus and plus buttons around children, which show `value`. The buttons are named
 * "Decrease `label`" and "Increase `label`" and keep the value between `min` and `max`.
 */
const Stepper = ({
  label,
  value,
  step = 1,
  min = 0,
  max = Infinity,
  onChange,
  tone = 'primary',
  variant = 'inset',
  increaseVariant = variant,
  buttonSize = 56,
  style,
  children,
}) => {
  const { t } = useTranslation();

  const changeBy = (delta) => {
    playLightHaptic();
    onChange(clampNumber(value + delta, min, max));
  };

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        variant={variant}
        tone={tone}
        size={buttonSize}
        isDisabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <View aria-live="polite" style={styles.value}>
        {children}
      </View>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        variant={increaseVariant}
        tone={tone}
        size={buttonSize}
        isDisabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { flex: 1, alignItems: 'center' },
});

export default Stepper;
