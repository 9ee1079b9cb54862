const CalendarScreen = () => null;

export default CalendarScreen;
