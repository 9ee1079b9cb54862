import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getMemberName } from '../../domain/teamDirectory';
import {
  useDeleteTeamMutation,
  useRemoveMemberMutation,
  useTransferOwnershipMutation,
} from '../../hooks/teamMutations';
import { useLeaveEditor } from '../../hooks/useLeaveEditor';
import { useAfterSheetCloses } from '../../hooks/useSheetPresence';
import ConfirmationSheet from '../common/ConfirmationSheet';

/**
 * Asks before a team action, then performs it. `confirmation` is null or `{ action, member }`,
 * where `action` is delete, leave, transfer, remove or cancelInvitation.
 */
const TeamConfirmationSheet = ({ team, confirmation, onClose }) => {
  const { t } = useTranslation();
  const leaveScreen = useLeaveEditor();
  const runAfterSheetCloses = useAfterSheetCloses();
  const { mutate: deleteTeam } = useDeleteTeamMutation();
  const { mutate: removeMember } = useRemoveMemberMutation();
  const { mutate: transferOwnership } = useTransferOwnershipMutation();
  const { action = 'delete', member = team.membership } = confirmation ?? {};

  const translate = (key) =>
    t(`teams.confirmations.${action}.${key}`, { team: team.name, name: getMemberName(member) });

  const performAction = () => {
    const variables = { teamId: team.id, memberId: member.id, ownerMemberId: team.membership.id };

    if (action === 'delete') deleteTeam(variables);
    else if (action === 'transfer') transferOwnership(variables);
    else removeMember(variables);

    if (action === 'delete' || action === 'leave') leaveScreen(StackActions.popTo('Teams'));
  };

  // The action can remove the screen that presents this sheet.
  const handleConfirm = () => {
    onClose();
    runAfterSheetCloses(performAction);
  };

  return (
    <ConfirmationSheet
      isVisible={confirmation !== null}
      title={translate('title')}
      message={translate('message')}
      confirmLabel={translate('confirm')}
      cancelLabel={action === 'cancelInvitation' ? translate('cancel') : undefined}
      tone={action === 'transfer' ? 'primary' : 'danger'}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default TeamConfirmationSheet;
