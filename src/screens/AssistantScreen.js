const AssistantScreen = () => null;

export default AssistantScreen;
