const WeeklyReviewTile = () => null;

export default WeeklyReviewTile;
