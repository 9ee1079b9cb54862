const WeeklyReviewScreen = () => null;

export default WeeklyReviewScreen;
