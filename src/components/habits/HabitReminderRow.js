import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseReminderTime, toReminderTime } from '../../domain/habitSchedule';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import FormRow from '../common/FormRow';
import Notice from '../common/Notice';
import TimeField from '../common/TimeField';

const HabitReminderRow = ({ control }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'reminderTime' });
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();
  const label = t('common.reminder.label');

  const handleChange = (minuteOfDay) => {
    field.onChange(toReminderTime(minuteOfDay));
    if (permission === 'undetermined') requestPermission();
  };

  const deniedNotice = field.value !== null && permission === 'denied' && (
    <Notice
      icon="notifications-off"
      message={t('habits.editor.notificationsDenied')}
      actionLabel={t('habits.editor.openSettings')}
      onAction={openSystemSettings}
    />
  );

  return (
    <FormRow icon="notifications" tone="streak" label={label} footer={deniedNotice}>
      <TimeField
        label={label}
        value={field.value && parseReminderTime(field.value)}
        onChange={handleChange}
        onClear={() => field.onChange(null)}
      />
    </FormRow>
  );
};

export default HabitReminderRow;
