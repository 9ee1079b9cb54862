const TaskTeamRows = () => null;

export default TaskTeamRows;
