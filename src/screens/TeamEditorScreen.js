const TeamEditorScreen = () => null;

export default TeamEditorScreen;
