const PrioritiesTile = () => null;

export default PrioritiesTile;
