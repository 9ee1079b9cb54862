import { useTranslation } from 'react-i18next';

import RolePicker from './RolePicker';
import { getMemberName } from '../../domain/teamDirectory';
import { useChangeMemberRoleMutation } from '../../hooks/teamMutations';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

/** The owner's actions on `member`. It is open while `member` is defined. */
const MemberSheet = ({ member, canChangeRole, onConfirmationRequest, onClose }) => {
  const { t } = useTranslation();
  const { mutate: changeRole } = useChangeMemberRoleMutation();
  const isActive = member?.status === 'active';
  const removalAction = isActive ? 'remove' : 'cancelInvitation';

  const handleRoleChange = (role) => {
    onClose();
    if (role !== member.role) changeRole({ teamId: member.teamId, memberId: member.id, role });
  };

  const requestConfirmation = (action) => {
    onClose();
    onConfirmationRequest({ action, member });
  };

  return (
    <Sheet
      isVisible={Boolean(member)}
      title={member && getMemberName(member)}
      subtitle={isActive ? member.inviteEmail : t('teams.members.invited')}
      onClose={onClose}
    >
      {canChangeRole && <RolePicker value={member?.role} onChange={handleRoleChange} />}
      {isActive && (
        <Button
          icon="key-outline"
          variant="muted"
          label={t('teams.members.actions.makeOwner')}
          onPress={() => requestConfirmation('transfer')}
        />
      )}
      <Button
        icon="person-remove-outline"
        variant="tinted"
        tone="danger"
        label={t(`teams.members.actions.${removalAction}`)}
        onPress={() => requestConfirmation(removalAction)}
      />
    </Sheet>
  );
};

export default MemberSheet;
