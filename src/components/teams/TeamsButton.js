const TeamsButton = () => null;

export default TeamsButton;
