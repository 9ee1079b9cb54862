import Button from '../src/components/common/Button';

const SignInButton = ({ onPress }) => (
  <Button label="Sign in with Apple" icon="logo-apple" variant="muted" onPress={onPress} />
);

/**
 * An `appleAuth` service that answers with `credential` (null: the user cancels). Without one it
 * is unavailable, as on Android: only Apple can sign a token that the server accepts.
 */
export const createFakeAppleAuth = (credential) => ({
  isAvailable: credential !== undefined,
  requestCredential: async () => credential,
  SignInButton,
});
