import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PREMIUM_TEAM_LIMITS } from '../../domain/teamLimits';
import { useIsPremium } from '../../hooks/userQueries';
import Notice from '../common/Notice';

/** Replaces the invitation form when every seat is taken. */
const TeamFullNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  return (
    <Notice
      icon="people"
      title={t('teams.members.invite.fullTitle')}
      message={t(
        `teams.members.invite.${isPremium ? 'fullPremium' : 'fullFree'}`,
        PREMIUM_TEAM_LIMITS,
      )}
      actionLabel={t('teams.seePremium')}
      onAction={isPremium ? undefined : () => navigation.navigate('Paywall')}
    />
  );
};

export default TeamFullNotice;
