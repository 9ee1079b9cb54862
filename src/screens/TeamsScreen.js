const TeamsScreen = () => null;

export default TeamsScreen;
