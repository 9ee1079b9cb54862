import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFormDuration, moveFormStart, setFormDuration } from '../../domain/eventForm';
import { useFormatters } from '../../hooks/useFormatters';
import Chip from '../common/Chip';
import DateField from '../common/DateField';
import FormGroup from '../common/FormGroup';
import FormRow from '../common/FormRow';
import Switch from '../common/Switch';
import TimeField from '../common/TimeField';

const DURATION_CHOICES = [30, 45, 60, 120];

const DurationChips = ({ times, onChange }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  return (
    <View role="radiogroup" aria-label={t('events.duration')} style={styles.chips}>
      {DURATION_CHOICES.map((durationMin) => (
        <Chip
          key={durationMin}
          role="radio"
          label={formatDuration(durationMin)}
          isSelected={durationMin === getFormDuration(times)}
          onPress={() => onChange(setFormDuration(times, durationMin))}
          style={styles.chip}
        />
      ))}
    </View>
  );
};

const EventTimesGroup = ({ control, onTimesChange }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'times' });
  const times = field.value;

  const handleChange = (changes) => onTimesChange({ ...times, ...changes });
  const handleStartChange = (changes) => onTimesChange(moveFormStart(times, changes));

  return (
    <FormGroup>
      <FormRow icon="sunny" tone="event" label={t('events.allDay')}>
        <Switch
          label={t('events.allDay')}
          isOn={times.allDay}
          onChange={(allDay) => handleChange({ allDay })}
        />
      </FormRow>
      <FormRow icon="time" tone="event" label={t('events.starts')}>
        <DateField
          label={t('events.startDate')}
          text={formatDate(times.startDate)}
          value={times.startDate}
          onChange={(startDate) => handleStartChange({ startDate })}
        />
        {!times.allDay && (
          <TimeField
            label={t('events.startTime')}
            value={times.startMinute}
            onChange={(startMinute) => handleStartChange({ startMinute })}
          />
        )}
      </FormRow>
      <FormRow
        icon="time-outline"
        tone="event"
        label={t('events.ends')}
        error={fieldState.error?.message}
        footer={!times.allDay && <DurationChips times={times} onChange={onTimesChange} />}
      >
        <DateField
          label={t('events.endDate')}
          text={formatDate(times.endDate)}
          value={times.endDate}
          hasError={fieldState.invalid}
          onChange={(endDate) => handleChange({ endDate })}
        />
        {!times.allDay && (
          <TimeField
            label={t('events.endTime')}
            value={times.endMinute}
            hasError={fieldState.invalid}
            onChange={(endMinute) => handleChange({ endMinute })}
          />
        )}
      </FormRow>
    </FormGroup>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4 },
});

export default memo(EventTimesGroup);
