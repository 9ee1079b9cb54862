import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Board from '../components/board/Board';
import BoardToolbar from '../components/board/BoardToolbar';
import EmptyState from '../components/common/EmptyState';
import ErrorState from '../components/common/ErrorState';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import ScreenScrollView from '../components/common/ScreenScrollView';
import Skeleton from '../components/common/Skeleton';
import StackHeader from '../components/common/StackHeader';
import TeamPlaceholderScreen from '../components/teams/TeamPlaceholderScreen';
import { RADII } from '../constants/theme';
import { getTotalTaskCount } from '../domain/teamBoard';
import { useBoardQuery, useTeamDirectory } from '../hooks/teamQueries';

const PAGE_SIZE = 50;

const TeamBoardScreen = ({ navigation, route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const directory = useTeamDirectory();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const { data: board, isError, refetch } = useBoardQuery({ teamId, rowLimit });

  const team = directory.teamsById[teamId];
  if (!team) return <TeamPlaceholderScreen query={directory} />;

  const { canCreateTasks } = team.rights;
  const totalCount = board ? getTotalTaskCount(board.counts) : 0;
  const progress =
    totalCount > 0 && t('teams.board.progress', { doneCount: board.counts.done, totalCount });

  const handleAddTask = () => navigation.navigate('TaskEditor', { initialValues: { teamId } });

  const handleLoadMore = (loadedCount) => setRowLimit(Math.max(rowLimit, loadedCount + PAGE_SIZE));

  const renderPlaceholder = () => {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!board) return <Skeleton count={3} height={110} radius={RADII.boardCard} />;

    return (
      <EmptyState
        icon="albums"
        title={t('teams.board.emptyTitle')}
        message={t(canCreateTasks ? 'teams.board.emptyMessage' : 'teams.board.emptyMemberMessage')}
        actionLabel={t('teams.board.addFirstTask')}
        actionIcon="add"
        onAction={canCreateTasks ? handleAddTask : undefined}
      />
    );
  };

  return (
    <Screen hasBottomInset>
      <StackHeader title={team.name} subtitle={progress}>
        {canCreateTasks && (
          <IconButton
            icon="add"
            variant="solid"
            label={t('teams.board.addTask')}
            onPress={handleAddTask}
          />
        )}
      </StackHeader>
      <BoardToolbar team={team} />
      {totalCount > 0 ? (
        <Board board={board} onLoadMore={handleLoadMore} />
      ) : (
        <ScreenScrollView>{renderPlaceholder()}</ScreenScrollView>
      )}
    </Screen>
  );
};

export default TeamBoardScreen;
