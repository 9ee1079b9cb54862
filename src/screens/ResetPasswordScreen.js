const ResetPasswordScreen = () => null;

export default ResetPasswordScreen;
