import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import UnreadBadge from './UnreadBadge';
import { useUnreadTasks } from '../../hooks/teamQueries';
import IconButton from '../common/IconButton';

/** The header button that opens Teams, with the number of tasks that have something unread. */
const TeamsButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadTasks().length;

  return (
    <IconButton
      icon="people-outline"
      label={count > 0 ? t('teams.titleUnread', { count }) : t('teams.title')}
      onPress={() => navigation.navigate('Teams')}
    >
      <UnreadBadge count={count} />
    </IconButton>
  );
};

export default TeamsButton;
