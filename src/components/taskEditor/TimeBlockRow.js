import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countMinutesBetween, toLocalDate, toMinuteOfDay } from '../../domain/dates';
import {
  addBlock,
  changeBlockEnd,
  changeBlockStart,
  REMOVED_BLOCK,
} from '../../domain/taskSchedule';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import FormRow from '../common/FormRow';
import TextAction from '../common/TextAction';
import TimeField from '../common/TimeField';
import ValueField from '../common/ValueField';

const BlockSummary = ({ values: { blockStart, blockEnd, dueDate }, timezone, onRemove }) => {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate } = useFormatters();
  const startDate = toLocalDate(blockStart, timezone);
  const parts = [
    startDate !== dueDate && formatRelativeDate(startDate),
    formatDuration(countMinutesBetween(blockStart, blockEnd)),
    toLocalDate(blockEnd, timezone) !== startDate && t('tasks.editor.endsNextDay'),
  ];

  return (
    <View style={styles.summary}>
      <AppText variant="footnote" color="textSecondary" style={styles.summaryText}>
        {joinDetails(parts)}
      </AppText>
      <TextAction
        label={t('tasks.editor.remove')}
        aria-label={t('tasks.editor.removeBlock')}
        onPress={onRemove}
      />
    </View>
  );
};

/** `onChange` receives the form values that change. */
const TimeBlockRow = ({ values, context, error, onChange }) => {
  const { t } = useTranslation();
  const { timezone } = context;
  const rowProps = { icon: 'time', label: t('tasks.editor.block') };

  if (!values.blockStart) {
    return (
      <FormRow {...rowProps}>
        <ValueField
          isPlaceholder
          label={t('tasks.editor.block')}
          value={t('common.picker.addTime')}
          onPress={() => onChange(addBlock(values, context))}
        />
      </FormRow>
    );
  }

  return (
    <FormRow
      {...rowProps}
      error={error}
      footer={
        <BlockSummary
          values={values}
          timezone={timezone}
          onRemove={() => onChange(REMOVED_BLOCK)}
        />
      }
    >
      <TimeField
        label={t('tasks.editor.blockStart')}
        value={toMinuteOfDay(values.blockStart, timezone)}
        onChange={(minuteOfDay) => onChange(changeBlockStart(values, minuteOfDay, context))}
      />
      <AppText variant="footnote" color="textSecondary">
        {t('tasks.editor.to')}
      </AppText>
      <TimeField
        label={t('tasks.editor.blockEnd')}
        value={toMinuteOfDay(values.blockEnd, timezone)}
        hasError={Boolean(error)}
        onChange={(minuteOfDay) => onChange(changeBlockEnd(values, minuteOfDay, context))}
      />
    </FormRow>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: -4, marginLeft: 42 },
  summaryText: { flex: 1 },
});

export default TimeBlockRow;
