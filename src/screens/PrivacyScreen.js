const PrivacyScreen = () => null;

export default PrivacyScreen;
