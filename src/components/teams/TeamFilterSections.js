import { useTranslation } from 'react-i18next';

import AssigneeToggle from './AssigneeToggle';
import { COLOUR_TONES } from '../../constants/theme';
import { PERSONAL_TEAM_ID } from '../../domain/taskFilters';
import { listPeople } from '../../domain/teamDirectory';
import { useTeamDirectory } from '../../hooks/teamQueries';
import Chip from '../common/Chip';
import FilterSection from '../tasks/FilterSection';

const includesAny = (selectedIds, ids) => ids.some((id) => selectedIds.includes(id));

const toggleIds = (selectedIds, ids) =>
  includesAny(selectedIds, ids)
    ? selectedIds.filter((id) => !ids.includes(id))
    : [...selectedIds, ...ids];

/** The Team and Assignee filters. Selecting a person selects their member id in every team. */
const TeamFilterSections = ({ teamIds, assigneeIds, onChange }) => {
  const { t } = useTranslation();
  const { teams } = useTeamDirectory();
  if (teams.length === 0) return null;

  const teamOptions = [{ id: PERSONAL_TEAM_ID, name: t('teams.fields.personal') }, ...teams];

  return (
    <>
      <FilterSection title={t('teams.fields.team')}>
        {teamOptions.map(({ id, name, colour }) => (
          <Chip
            key={id}
            label={name}
            dotTone={COLOUR_TONES[colour]}
            isSelected={teamIds.includes(id)}
            onPress={() => onChange({ teamIds: toggleIds(teamIds, [id]), assigneeIds })}
          />
        ))}
      </FilterSection>
      <FilterSection title={t('teams.fields.assignee')}>
        {listPeople(teams).map(({ member, memberIds }, index) => (
          <AssigneeToggle
            key={member.id}
            member={member}
            isUser={index === 0}
            isSelected={includesAny(assigneeIds, memberIds)}
            onPress={() => onChange({ teamIds, assigneeIds: toggleIds(assigneeIds, memberIds) })}
          />
        ))}
      </FilterSection>
    </>
  );
};

export default TeamFilterSections;
