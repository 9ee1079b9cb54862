const HabitsTile = () => null;

export default HabitsTile;
