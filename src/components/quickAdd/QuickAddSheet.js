const QuickAddSheet = () => null;

export default QuickAddSheet;
