import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormGroup from '../components/common/FormGroup';
import FormScrollView from '../components/common/FormScrollView';
import Screen from '../components/common/Screen';
import SectionHeader from '../components/common/SectionHeader';
import StackHeader from '../components/common/StackHeader';
import SyncIndicator from '../components/sync/SyncIndicator';
import InvitationCard from '../components/teams/InvitationCard';
import MemberRow from '../components/teams/MemberRow';
import MemberSheet from '../components/teams/MemberSheet';
import ReadOnlyNotice from '../components/teams/ReadOnlyNotice';
import TeamConfirmationSheet from '../components/teams/TeamConfirmationSheet';
import TeamMenu from '../components/teams/TeamMenu';
import TeamPlaceholderScreen from '../components/teams/TeamPlaceholderScreen';
import { usePendingIds } from '../hooks/syncQueries';
import { useTeamDirectory } from '../hooks/teamQueries';

const TeamMembersScreen = ({ route }) => {
  const { t } = useTranslation();
  const directory = useTeamDirectory();
  const pendingIds = usePendingIds('teamMember');
  const [managedMemberId, setManagedMemberId] = useState(null);
  const [confirmation, setConfirmation] = useState(null);

  const team = directory.teamsById[route.params.teamId];
  if (!team) return <TeamPlaceholderScreen query={directory} />;

  const { members, membership, memberLimit, rights } = team;

  return (
    <Screen>
      <StackHeader title={t('teams.members.title')} subtitle={team.name}>
        <TeamMenu team={team} onConfirmationRequest={setConfirmation} />
      </StackHeader>
      <FormScrollView>
        <SyncIndicator />
        <ReadOnlyNotice team={team} hasAction />
        {rights.canManage && <InvitationCard team={team} />}
        <SectionHeader
          title={t('teams.members.people')}
          count={t('teams.members.seatCount', { seatCount: members.length, memberLimit })}
        />
        <FormGroup>
          {members.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              isUser={member === membership}
              isPending={pendingIds.has(member.id)}
              onManage={rights.isOwner && member !== membership ? setManagedMemberId : undefined}
            />
          ))}
        </FormGroup>
      </FormScrollView>
      <MemberSheet
        member={members.find((member) => member.id === managedMemberId)}
        canChangeRole={rights.canManage}
        onConfirmationRequest={setConfirmation}
        onClose={() => setManagedMemberId(null)}
      />
      <TeamConfirmationSheet
        team={team}
        confirmation={confirmation}
        onClose={() => setConfirmation(null)}
      />
    </Screen>
  );
};

export default TeamMembersScreen;
