const TeamMembersScreen = () => null;

export default TeamMembersScreen;
