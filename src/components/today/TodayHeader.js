import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Greeting from './Greeting';
import { SIZES } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useUser } from '../../hooks/useUser';
import Avatar from '../common/Avatar';
import PressableScale from '../common/PressableScale';
import TabHeader from '../common/TabHeader';
import TeamsButton from '../teams/TeamsButton';

const TodayHeader = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, email, avatarUrl } = useUser();
  const { formatDate } = useFormatters();
  const today = useToday();

  return (
    <TabHeader label={formatDate(today, 'long')} title={<Greeting />}>
      <TeamsButton />
      <PressableScale label={t('today.settings')} onPress={() => navigation.navigate('Settings')}>
        <Avatar name={displayName || email} avatarUrl={avatarUrl} size={SIZES.touchTarget} />
      </PressableScale>
    </TabHeader>
  );
};

export default TodayHeader;
