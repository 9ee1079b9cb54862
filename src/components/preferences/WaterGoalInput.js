import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import AppText from '../common/AppText';
import BareInput from '../common/BareInput';

const DIGIT_WIDTH = 28;
const MIN_DIGIT_COUNT = 2;

const WaterGoalInput = ({ text, onChangeText }) => {
  const { t } = useTranslation();
  const width = Math.max(text.length, MIN_DIGIT_COUNT) * DIGIT_WIDTH;

  return (
    <View style={styles.amount}>
      <BareInput
        label={t('settings.waterGoal.inputLabel')}
        variant="display"
        value={text}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={String(LIMITS.waterGoalMl.max).length}
        maxFontSizeMultiplier={1}
        selectTextOnFocus
        onChangeText={onChangeText}
        style={[styles.input, { width }]}
      />
      <AppText variant="title3" color="textSecondary" maxFontSizeMultiplier={1.1}>
        {t('settings.waterGoal.unit')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'baseline', maxWidth: '100%' },
  input: { flexShrink: 1, textAlign: 'center' },
});

export default WaterGoalInput;
