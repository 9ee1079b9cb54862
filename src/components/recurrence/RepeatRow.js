const RepeatRow = () => null;

export default RepeatRow;
