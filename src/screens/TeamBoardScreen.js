const TeamBoardScreen = () => null;

export default TeamBoardScreen;
