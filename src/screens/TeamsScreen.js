import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../components/common/EmptyState';
import ErrorState from '../components/common/ErrorState';
import FormScrollView from '../components/common/FormScrollView';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import Skeleton from '../components/common/Skeleton';
import StackHeader from '../components/common/StackHeader';
import SyncIndicator from '../components/sync/SyncIndicator';
import EmailConfirmationCard from '../components/teams/EmailConfirmationCard';
import TeamLimitSheet from '../components/teams/TeamLimitSheet';
import TeamList from '../components/teams/TeamList';
import { RADII } from '../constants/theme';
import { hasReachedTeamLimit } from '../domain/teamLimits';
import { useTeamDirectory } from '../hooks/teamQueries';
import { useIsPremium } from '../hooks/userQueries';

const TeamsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { teams, isPending, isError, refetch } = useTeamDirectory();
  const isPremium = useIsPremium();
  const [isLimitShown, setIsLimitShown] = useState(false);

  const handleCreate = () => {
    if (hasReachedTeamLimit(teams, isPremium)) setIsLimitShown(true);
    else navigation.navigate('TeamEditor');
  };

  const renderTeams = () => {
    if (teams.length > 0) return <TeamList teams={teams} onCreate={handleCreate} />;
    if (isPending) return <Skeleton count={2} height={164} radius={RADII.card} />;
    if (isError) return <ErrorState onRetry={refetch} />;

    return (
      <EmptyState
        icon="people"
        title={t('teams.list.emptyTitle')}
        message={t('teams.list.emptyMessage')}
        actionLabel={t('teams.list.create')}
        actionIcon="add"
        onAction={handleCreate}
      />
    );
  };

  return (
    <Screen>
      <StackHeader title={t('teams.title')}>
        <IconButton
          icon="add"
          variant="solid"
          label={t('teams.list.newTeam')}
          onPress={handleCreate}
        />
      </StackHeader>
      <FormScrollView>
        <SyncIndicator />
        <EmailConfirmationCard />
        {renderTeams()}
      </FormScrollView>
      <TeamLimitSheet isVisible={isLimitShown} onClose={() => setIsLimitShown(false)} />
    </Screen>
  );
};

export default TeamsScreen;
