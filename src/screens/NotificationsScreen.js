const NotificationsScreen = () => null;

export default NotificationsScreen;
