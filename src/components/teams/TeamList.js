import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import TeamCard from './TeamCard';
import { EMPTY_TASK_COUNTS } from '../../domain/teamBoard';
import { PREMIUM_TEAM_LIMITS } from '../../domain/teamLimits';
import { usePendingIds } from '../../hooks/syncQueries';
import { useTeamTaskCountsQuery, useUnreadTasks } from '../../hooks/teamQueries';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorState from '../common/ErrorState';

const TeamList = ({ teams, onCreate }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: countsByTeamId, isError, refetch } = useTeamTaskCountsQuery();
  const unreadTasks = useUnreadTasks();
  const pendingIds = usePendingIds('team');

  return (
    <>
      {isError && <ErrorState isCompact onRetry={refetch} />}
      {teams.map((team) => (
        <TeamCard
          key={team.id}
          team={team}
          counts={countsByTeamId && (countsByTeamId[team.id] ?? EMPTY_TASK_COUNTS)}
          unreadCount={unreadTasks.filter(({ teamId }) => teamId === team.id).length}
          isPending={pendingIds.has(team.id)}
          onPress={() => navigation.navigate('TeamBoard', { teamId: team.id })}
        />
      ))}
      <Button label={t('teams.list.create')} icon="add" variant="tinted" onPress={onCreate} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('teams.list.premiumLimits', PREMIUM_TEAM_LIMITS)}
      </AppText>
    </>
  );
};

export default TeamList;
