const UpNextTile = () => null;

export default UpNextTile;
