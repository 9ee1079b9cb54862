import { StyleSheet, View } from 'react-native';

import { listMonthlyPatterns } from '../../domain/recurrenceChoices';
import { buildRule, SHORTEST_MONTH_DAY_COUNT } from '../../domain/recurrencePattern';
import { describeMonthPosition } from '../../domain/recurrenceText';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import Chip from '../common/Chip';

/** Chooses where in the month a monthly `pattern` falls, and passes the new pattern to `onChange`. */
const MonthPositionPicker = ({ pattern, anchorDate, onChange }) => {
  const formatters = useFormatters();
  const { t } = formatters;
  const canExceedMonth = !pattern.weekdayOrdinal && pattern.monthDay > SHORTEST_MONTH_DAY_COUNT;

  return (
    <>
      <View role="radiogroup" aria-label={t('recurrence.dayOfMonth')} style={styles.chips}>
        {listMonthlyPatterns(pattern, anchorDate).map((variant) => (
          <Chip
            key={buildRule(variant)}
            role="radio"
            label={t('recurrence.on', { days: describeMonthPosition(variant, formatters) })}
            isSelected={buildRule(variant) === buildRule(pattern)}
            onPress={() => onChange(variant)}
          />
        ))}
      </View>
      {canExceedMonth && (
        <AppText variant="footnote" color="textSecondary">
          {t('recurrence.shortMonthNote')}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default MonthPositionPicker;
