import { getMemberName, listActiveMembers } from '../../domain/teamDirectory';
import AvatarStack from '../common/AvatarStack';

const TeamAvatars = ({ team, ...stackProps }) => {
  const people = listActiveMembers(team).map((member) => ({
    ...member,
    name: getMemberName(member),
  }));

  return <AvatarStack people={people} {...stackProps} />;
};

export default TeamAvatars;
