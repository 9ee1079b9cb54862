import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PREMIUM_TEAM_LIMITS } from '../../domain/teamLimits';
import { useIsPremium } from '../../hooks/userQueries';
import { useAfterSheetCloses } from '../../hooks/useSheetPresence';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

/** Explains why no further team can be created, and offers Premium to a free user. */
const TeamLimitSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAfterSheetCloses = useAfterSheetCloses();
  const isPremium = useIsPremium();
  const plan = isPremium ? 'premium' : 'free';

  const handleUpgrade = () => {
    onClose();
    runAfterSheetCloses(() => navigation.navigate('Paywall'));
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t(`teams.limit.${plan}Title`, PREMIUM_TEAM_LIMITS)}
      footer={
        !isPremium && (
          <Button label={t('teams.seePremium')} icon="sparkles" onPress={handleUpgrade} />
        )
      }
      onClose={onClose}
    >
      <AppText color="textSecondary">
        {t(`teams.limit.${plan}Message`, PREMIUM_TEAM_LIMITS)}
      </AppText>
    </Sheet>
  );
};

export default TeamLimitSheet;
