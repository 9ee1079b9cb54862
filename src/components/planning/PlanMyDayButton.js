import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import Button from '../common/Button';

/** Renders nothing for a past `date`, which has no time left to plan. */
const PlanMyDayButton = ({ date, onPress }) => {
  const { t } = useTranslation();
  const today = useToday();
  if (date < today) return null;

  return (
    <Button
      isCompact
      icon="sparkles"
      variant="tinted"
      tone="ai"
      label={t('planning.planMyDay')}
      hitSlop={(SIZES.touchTarget - SIZES.chip) / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { minHeight: SIZES.chip, paddingVertical: 4, paddingHorizontal: 12 },
});

export default PlanMyDayButton;
