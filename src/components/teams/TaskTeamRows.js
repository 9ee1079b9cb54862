import { useTranslation } from 'react-i18next';

import AssigneeRows from './AssigneeRows';
import TeamMark from './TeamMark';
import { changeTeam } from '../../domain/teamAssignment';
import { useTeamDirectory } from '../../hooks/teamQueries';
import FormRow from '../common/FormRow';
import OptionRow from '../common/OptionRow';

/**
 * The task editor's rows for `value`, `{ teamId, assigneeId, responsibilityRole }`. `task` is the
 * stored task, if there is one. Renders nothing for a user who cannot add tasks to any team.
 */
const TaskTeamRows = ({ value, task, onChange }) => {
  const { t } = useTranslation();
  const { teams, teamsById, getRights } = useTeamDirectory();
  const team = teamsById[value.teamId];
  const targetTeams = teams.filter(
    (candidate) => candidate.rights.canCreateTasks || candidate === team,
  );
  if (targetTeams.length === 0 && !value.teamId) return null;

  const rowProps = { icon: 'people', tone: 'event', label: t('teams.fields.team') };
  const canChangeTeam = !task || getRights(task).canMoveOut;
  const options = [
    {
      value: null,
      label: t('teams.fields.personal'),
      description: t('teams.fields.personalHint'),
      icon: 'person',
      tone: 'neutral',
    },
    ...targetTeams.map((option) => ({
      value: option.id,
      label: option.name,
      leading: <TeamMark team={option} size={30} />,
    })),
  ];

  return (
    <>
      {canChangeTeam ? (
        <OptionRow
          {...rowProps}
          options={options}
          value={value.teamId}
          onChange={(teamId) => onChange(changeTeam(value, teamId))}
        />
      ) : (
        <FormRow {...rowProps} value={team?.name} />
      )}
      {team && <AssigneeRows team={team} value={value} onChange={onChange} />}
    </>
  );
};

export default TaskTeamRows;
