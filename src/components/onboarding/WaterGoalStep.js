import { useTranslation } from 'react-i18next';

import PreferenceStep from './PreferenceStep';
import WaterGoalEditor from '../preferences/WaterGoalEditor';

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
