import { useTranslation } from 'react-i18next';

import PreferenceRow from './PreferenceRow';
import WaterReminderRow from './WaterReminderRow';
import { MINUTES_PER_HOUR } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useUser } from '../../hooks/useUser';
import FormGroup from '../common/FormGroup';
import FocusLengthEditor from '../preferences/FocusLengthEditor';
import WakingHoursEditor from '../preferences/WakingHoursEditor';
import WaterGoalEditor from '../preferences/WaterGoalEditor';

const DayPreferences = () => {
  const { t } = useTranslation();
  const { formatDuration, formatMinuteRange } = useFormatters();
  const { waterGoalMl, focusMin, wakeHour, sleepHour } = useUser();

  return (
    <FormGroup title={t('settings.groups.day')}>
      <PreferenceRow
        Editor={WaterGoalEditor}
        icon="water"
        tone="water"
        saveTone="water"
        label={t('settings.waterGoal.label')}
        value={t('settings.waterGoal.amount', { amount: waterGoalMl })}
      />
      <WaterReminderRow />
      <PreferenceRow
        Editor={FocusLengthEditor}
        icon="hourglass"
        label={t('settings.focusLength.label')}
        value={formatDuration(focusMin)}
      />
      <PreferenceRow
        Editor={WakingHoursEditor}
        icon="sunny"
        tone="warning"
        label={t('settings.wakingHours.label')}
        value={formatMinuteRange(wakeHour * MINUTES_PER_HOUR, sleepHour * MINUTES_PER_HOUR)}
      />
    </FormGroup>
  );
};

export default DayPreferences;
