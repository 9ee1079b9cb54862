const TaskDetailScreen = () => null;

export default TaskDetailScreen;
