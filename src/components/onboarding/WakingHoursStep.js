import { useTranslation } from 'react-i18next';

import PreferenceStep from './PreferenceStep';
import WakingHoursEditor from '../preferences/WakingHoursEditor';

const WakingHoursStep = () => {
  const { t } = useTranslation();

  return (
    <PreferenceStep
      Editor={WakingHoursEditor}
      title={t('onboarding.wakingHours.title')}
      message={t('onboarding.wakingHours.message')}
    />
  );
};

export default WakingHoursStep;
