const TasksScreen = () => null;

export default TasksScreen;
