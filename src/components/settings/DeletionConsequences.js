import { useTranslation } from 'react-i18next';

import AffectedTeams from './AffectedTeams';
import { getMemberName, listActiveMembers } from '../../domain/teamDirectory';

const isOwner = (member) => member.role === 'owner';

/** What deleting the account does to `teams`, the user's entries of the team directory. */
const DeletionConsequences = ({ teams }) => {
  const { t } = useTranslation();
  const ownedTeams = teams.filter((team) => team.rights.isOwner);
  const joinedTeams = teams.filter((team) => !team.rights.isOwner);

  const describeOwnedTeam = (team) =>
    t('settings.deleteAccount.memberCount', { count: listActiveMembers(team).length });

  // The owner's member record can arrive in a later page of a pull.
  const describeJoinedTeam = ({ members }) => {
    const owner = members.find(isOwner);
    const name = owner ? getMemberName(owner) : t('settings.deleteAccount.unknownOwner');
    return t('settings.deleteAccount.taskTransfer', { name });
  };

  return (
    <>
      <AffectedTeams
        title={t('settings.deleteAccount.ownedTeams', { count: ownedTeams.length })}
        titleColor="danger"
        teams={ownedTeams}
        describeTeam={describeOwnedTeam}
      />
      <AffectedTeams
        title={t('settings.deleteAccount.joinedTeams', { count: joinedTeams.length })}
        titleColor="textSecondary"
        teams={joinedTeams}
        describeTeam={describeJoinedTeam}
      />
    </>
  );
};

export default DeletionConsequences;
