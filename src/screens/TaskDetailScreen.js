import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import StackHeader from '../components/common/StackHeader';
import SyncIndicator from '../components/sync/SyncIndicator';
import CommentThread from '../components/taskDetail/CommentThread';
import SubtaskChecklist from '../components/taskDetail/SubtaskChecklist';
import TaskStatusSection from '../components/taskDetail/TaskStatusSection';
import TaskSummaryCard from '../components/taskDetail/TaskSummaryCard';
import ReadOnlyNotice from '../components/teams/ReadOnlyNotice';
import TeamPlaceholderScreen from '../components/teams/TeamPlaceholderScreen';
import { useTeamDirectory, useTeamTaskQuery } from '../hooks/teamQueries';
import { useMarkTaskRead } from '../hooks/useMarkTaskRead';

const TaskDetailScreen = ({ navigation, route }) => {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const directory = useTeamDirectory();
  const taskQuery = useTeamTaskQuery(taskId);
  const task = taskQuery.data;
  const team = task && !task.deletedAt ? directory.teamsById[task.teamId] : undefined;

  useMarkTaskRead(taskId);

  // Deleting the task in the editor, or making it personal there, leaves nothing to show here.
  const hasOpenedEditorRef = useRef(false);
  useEffect(() => {
    if (hasOpenedEditorRef.current && isFocused && !team) navigation.goBack();
  }, [isFocused, team, navigation]);

  const handleEdit = () => {
    hasOpenedEditorRef.current = true;
    navigation.navigate('TaskEditor', { taskId });
  };

  if (!team) {
    return (
      <TeamPlaceholderScreen subject="task" query={taskQuery.isSuccess ? directory : taskQuery} />
    );
  }

  const rights = directory.getRights(task);

  return (
    <Screen>
      <StackHeader title={team.name} subtitle={t(`teams.task.yourRole.${team.membership.role}`)}>
        {rights.canEdit && (
          <IconButton icon="create-outline" label={t('teams.task.edit')} onPress={handleEdit} />
        )}
      </StackHeader>
      <CommentThread taskId={taskId} team={team}>
        <SyncIndicator />
        <ReadOnlyNotice team={team} hasAction />
        <TaskSummaryCard task={task} />
        <TaskStatusSection task={task} rights={rights} isReadOnly={team.isReadOnly} />
        <SubtaskChecklist taskId={taskId} isDisabled={!rights.canChangeStatus} />
      </CommentThread>
    </Screen>
  );
};

export default TaskDetailScreen;
