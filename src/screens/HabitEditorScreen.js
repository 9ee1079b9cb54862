const HabitEditorScreen = () => null;

export default HabitEditorScreen;
