import TeamForm from '../components/teams/TeamForm';
import TeamPlaceholderScreen from '../components/teams/TeamPlaceholderScreen';
import { useTeamDirectory } from '../hooks/teamQueries';

const TeamEditorScreen = ({ route }) => {
  const teamId = route.params?.teamId;
  const directory = useTeamDirectory();
  const team = directory.teamsById[teamId];

  if (teamId && !team) return <TeamPlaceholderScreen query={directory} />;
  return <TeamForm team={team} />;
};

export default TeamEditorScreen;
