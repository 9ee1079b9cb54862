const SignUpScreen = () => null;

export default SignUpScreen;
