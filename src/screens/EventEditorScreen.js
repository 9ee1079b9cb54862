const EventEditorScreen = () => null;

export default EventEditorScreen;
