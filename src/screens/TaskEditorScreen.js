const TaskEditorScreen = () => null;

export default TaskEditorScreen;
