import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { addMonths } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import DateField from '../common/DateField';
import FieldError from '../common/FieldError';

/** Shows a series' `firstDate` and edits `value`, its optional last date. */
const RepeatDateRows = ({ value, firstDate, isTooEarly, onChange }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = formatDate(firstDate);

  return (
    <View>
      <View accessible style={styles.row}>
        <AppText variant="item" style={styles.label}>
          {t('recurrence.starts')}
        </AppText>
        <AppText color="textSecondary">{date}</AppText>
      </View>
      <View style={styles.row}>
        <AppText variant="item" style={styles.label}>
          {t('recurrence.ends')}
        </AppText>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZES.touchTarget },
  label: { flex: 1 },
});

export default RepeatDateRows;
