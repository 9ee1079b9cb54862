import { useTranslation } from 'react-i18next';

import WaterGoalEditor from '../preferences/WaterGoalEditor';
import PreferenceStep from './PreferenceStep';

const WaterGoalStep = () => {
  const { t } = useTranslation();

  return (
    <PreferenceStep
      Editor={WaterGoalEditor}
      title={t('onboarding.waterGoal.title')}
      message={t('onboarding.waterGoal.message')}
      note={{ icon: 'moon-outline', text: t('onboarding.waterGoal.note') }}
    />
  );
};

export default WaterGoalStep;
