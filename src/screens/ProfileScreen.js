const ProfileScreen = () => null;

export default ProfileScreen;
