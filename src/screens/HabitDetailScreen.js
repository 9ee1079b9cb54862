const HabitDetailScreen = () => null;

export default HabitDetailScreen;
