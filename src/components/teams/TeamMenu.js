import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MemberAvatar from './MemberAvatar';
import { getMemberName, listActiveMembers } from '../../domain/teamDirectory';
import { useAfterSheetCloses } from '../../hooks/useSheetPresence';
import IconButton from '../common/IconButton';
import OptionSheet from '../common/OptionSheet';

const MENU_ITEMS = [
  { value: 'edit', icon: 'create', requiredRight: 'canManage' },
  { value: 'transfer', icon: 'key', requiredRight: 'isOwner' },
  { value: 'leave', icon: 'exit' },
  { value: 'delete', icon: 'trash', isDestructive: true, requiredRight: 'isOwner' },
];

/** The header button for the actions on a whole team. An owner must hand it over before leaving. */
const TeamMenu = ({ team, onConfirmationRequest }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAfterSheetCloses = useAfterSheetCloses();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [transferReason, setTransferReason] = useState(null);

  const menuOptions = MENU_ITEMS.filter(
    ({ requiredRight }) => !requiredRight || team.rights[requiredRight],
  ).map((item) => ({ ...item, label: t(`teams.members.actions.${item.value}`) }));
  const successorOptions = listActiveMembers(team)
    .filter((member) => member !== team.membership)
    .map((member) => ({
      value: member.id,
      label: getMemberName(member),
      description: t(`teams.roles.${member.role}`),
      leading: <MemberAvatar member={member} />,
    }));

  const openEditor = () => navigation.navigate('TeamEditor', { teamId: team.id });

  const handleSelect = (action) => {
    if (action === 'edit') runAfterSheetCloses(openEditor);
    else if (action === 'delete' || !team.rights.isOwner) onConfirmationRequest({ action });
    else setTransferReason(action);
  };

  const handleSuccessorSelect = (memberId) =>
    onConfirmationRequest({
      action: 'transfer',
      member: team.members.find(({ id }) => id === memberId),
    });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('teams.members.options')}
        onPress={() => setIsMenuOpen(true)}
      />
      <OptionSheet
        isVisible={isMenuOpen}
        title={team.name}
        options={menuOptions}
        onSelect={handleSelect}
        onClose={() => setIsMenuOpen(false)}
      />
      <OptionSheet
        isVisible={transferReason !== null}
        title={t('teams.members.successor.title')}
        subtitle={t(
          `teams.members.successor.${successorOptions.length > 0 ? transferReason : 'nobody'}`,
        )}
        options={successorOptions}
        onSelect={handleSuccessorSelect}
        onClose={() => setTransferReason(null)}
      />
    </>
  );
};

export default TeamMenu;
