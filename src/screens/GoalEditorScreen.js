const GoalEditorScreen = () => null;

export default GoalEditorScreen;
