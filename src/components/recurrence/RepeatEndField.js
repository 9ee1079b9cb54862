import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { addMonths } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import DateField from '../common/DateField';
import FieldError from '../common/FieldError';

/** The optional last date of a series whose first occurrence is on `firstDate`. */
const RepeatEndField = ({ value, firstDate, isTooEarly, onChange }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = formatDate(firstDate);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <AppText variant="item">{t('recurrence.ends')}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('recurrence.starts', { date })}
          </AppText>
        </View>
        <DateField
          label={t('recurrence.endDate')}
          value={value}
          defaultValue={addMonths(firstDate, 1)}
          placeholder={t('recurrence.never')}
          hasError={isTooEarly}
          onChange={onChange}
          onClear={() => onChange(null)}
        />
      </View>
      {isTooEarly && <FieldError message={t('recurrence.endsTooEarly', { date })} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZES.formRow },
  labels: { flex: 1 },
});

export default RepeatEndField;
