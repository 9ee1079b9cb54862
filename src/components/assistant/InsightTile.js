const InsightTile = () => null;

export default InsightTile;
