import { useTranslation } from 'react-i18next';

import MemberAvatar from './MemberAvatar';
import { changeAssignee, RESPONSIBILITY_ROLES } from '../../domain/teamAssignment';
import { getMemberName, listPeople } from '../../domain/teamDirectory';
import OptionRow from '../common/OptionRow';

/** The assignee among the people of `team`, invitees included, and the assignee's role. */
const AssigneeRows = ({ team, value, onChange }) => {
  const { t } = useTranslation();
  const assignee = team.members.find((member) => member.id === value.assigneeId);

  const memberOptions = listPeople([team]).map(({ member }) => ({
    value: member.id,
    label: member === team.membership ? t('teams.me') : getMemberName(member),
    description: t(
      member.status === 'invited' ? 'teams.members.invited' : `teams.roles.${member.role}`,
    ),
    leading: <MemberAvatar member={member} />,
  }));
  const unassignedOption = {
    value: null,
    label: t('teams.fields.unassigned'),
    leading: <MemberAvatar />,
  };
  const roleOptions = RESPONSIBILITY_ROLES.map((role) => ({
    value: role,
    label: t(`teams.responsibilities.${role}`),
    description: t(`teams.responsibilityHints.${role}`),
  }));

  return (
    <>
      <OptionRow
        icon="person"
        tone="event"
        label={t('teams.fields.assignee')}
        options={[unassignedOption, ...memberOptions]}
        value={assignee?.id ?? null}
        onChange={(assigneeId) => onChange(changeAssignee(value, assigneeId))}
      >
        {assignee && <MemberAvatar member={assignee} size={24} />}
      </OptionRow>
      {assignee && (
        <OptionRow
          icon="ribbon"
          tone="event"
          label={t('teams.fields.responsibility')}
          options={roleOptions}
          value={value.responsibilityRole}
          onChange={(responsibilityRole) => onChange({ ...value, responsibilityRole })}
        />
      )}
    </>
  );
};

export default AssigneeRows;
