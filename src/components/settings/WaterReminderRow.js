import { useTranslation } from 'react-i18next';

import { MINUTES_PER_HOUR } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useUpdateUserMutation } from '../../hooks/userQueries';
import { useUser } from '../../hooks/useUser';
import OptionRow from '../common/OptionRow';

const OFF = 0;
const PRESETS_MIN = [OFF, 30, 45, 60, 90, 120, 180, 240];

const WaterReminderRow = () => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { waterReminderMin } = useUser();
  const updateUser = useUpdateUserMutation();

  const describeInterval = (minutes) => {
    if (minutes === OFF) return t('common.off');
    if (minutes === MINUTES_PER_HOUR) return t('settings.waterReminder.everyHour');
    return t('settings.waterReminder.every', { duration: formatDuration(minutes) });
  };

  const intervals = [...new Set([...PRESETS_MIN, waterReminderMin])];

  return (
    <OptionRow
      icon="alarm"
      tone="water"
      label={t('settings.waterReminder.label')}
      subtitle={t('settings.waterReminder.description')}
      options={intervals.map((minutes) => ({ value: minutes, label: describeInterval(minutes) }))}
      value={waterReminderMin}
      onChange={(minutes) => updateUser.mutate({ waterReminderMin: minutes })}
    />
  );
};

export default WaterReminderRow;
