import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findSchedulePreset, SCHEDULE_PRESETS } from '../../domain/habitSchedule';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';
import FormRow from '../common/FormRow';
import SegmentedControl from '../common/SegmentedControl';
import WeekdayPicker from '../recurrence/WeekdayPicker';

const HabitScheduleRow = ({ control, isExistingHabit }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'daysOfWeek' });

  const presetOptions = Object.keys(SCHEDULE_PRESETS).map((preset) => ({
    value: preset,
    label: t(`habits.presets.${preset}`),
  }));

  const footer = (
    <View style={styles.footer}>
      <SegmentedControl
        label={t('habits.schedule')}
        options={presetOptions}
        value={findSchedulePreset(field.value)}
        onChange={(preset) => field.onChange(SCHEDULE_PRESETS[preset])}
      />
      <WeekdayPicker
        label={t('habits.editor.days')}
        tone="streak"
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      {isExistingHabit && fieldState.isDirty && (
        <AppText variant="footnote" color="textSecondary">
          {t('habits.editor.scheduleHint')}
        </AppText>
      )}
    </View>
  );

  return <FormRow icon="repeat" tone="streak" label={t('habits.schedule')} footer={footer} />;
};

const styles = StyleSheet.create({
  footer: { gap: 12, paddingBottom: 2 },
});

export default HabitScheduleRow;
