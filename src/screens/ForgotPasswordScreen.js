const ForgotPasswordScreen = () => null;

export default ForgotPasswordScreen;
