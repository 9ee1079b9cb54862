const TodayScreen = () => null;

export default TodayScreen;
