import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '../../domain/teamDirectory';
import Notice from '../common/Notice';

/** States why `team` is read-only, if it is. With `hasAction`, its owner can renew from here. */
const ReadOnlyNotice = ({ team, hasAction = false, ...noticeProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!team.isReadOnly) return null;

  if (!team.rights.isOwner) {
    const [owner] = team.members;
    return (
      <Notice
        message={t('teams.readOnly.member', { name: getFirstName(owner) })}
        {...noticeProps}
      />
    );
  }

  return (
    <Notice
      message={t('teams.readOnly.owner')}
      actionLabel={t('teams.seePremium')}
      onAction={hasAction ? () => navigation.navigate('Paywall') : undefined}
      {...noticeProps}
    />
  );
};

export default ReadOnlyNotice;
