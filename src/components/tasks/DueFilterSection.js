import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FilterSection from './FilterSection';
import { SIZES } from '../../constants/theme';
import { addDays, DAYS_PER_WEEK } from '../../domain/dates';
import { DUE_PRESETS } from '../../domain/taskFilters';
import { useToday } from '../../hooks/useClock';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import DateField from '../common/DateField';
import SegmentedControl from '../common/SegmentedControl';

/** Moving one end of the range past the other takes the other along. */
const DueFilterSection = ({ filters: { duePreset, dueFrom, dueTo }, onChange }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const options = DUE_PRESETS.map((value) => ({
    value,
    label: t(`tasks.filters.duePresets.${value}`),
  }));

  const handlePresetChange = (preset) =>
    onChange({
      duePreset: preset,
      dueFrom: dueFrom ?? today,
      dueTo: dueTo ?? addDays(today, DAYS_PER_WEEK),
    });

  return (
    <FilterSection title={t('tasks.filters.due')}>
      <SegmentedControl
        isSolid
        label={t('tasks.filters.due')}
        options={options}
        value={duePreset}
        onChange={handlePresetChange}
        style={styles.presets}
      />
      {duePreset === 'range' && (
        <>
          <DateField
            label={t('tasks.filters.from')}
            prefix={t('tasks.filters.from')}
            value={dueFrom}
            onChange={(date) => onChange({ dueFrom: date, dueTo: date > dueTo ? date : dueTo })}
            style={[styles.date, isLargeText && styles.wideDate]}
          />
          <DateField
            label={t('tasks.filters.to')}
            prefix={t('tasks.filters.to')}
            value={dueTo}
            onChange={(date) => onChange({ dueTo: date, dueFrom: date < dueFrom ? date : dueFrom })}
            style={[styles.date, isLargeText && styles.wideDate]}
          />
        </>
      )}
    </FilterSection>
  );
};

const styles = StyleSheet.create({
  presets: { width: '100%' },
  wideDate: { flexBasis: '100%' },
  date: { flexGrow: 1, flexBasis: 130, minHeight: SIZES.touchTarget },
});

export default DueFilterSection;
