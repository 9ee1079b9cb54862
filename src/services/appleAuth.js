import * as AppleAuthentication from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import { Platform } from 'react-native';

const { EMAIL, FULL_NAME } = AppleAuthentication.AppleAuthenticationScope;

/** Apple supplies the name on the first sign-in only. */
const getDisplayName = (fullName) =>
  [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || undefined;

/** Resolves to the Apple fields of `POST /auth/apple`, or null if the user cancels. */
const requestCredential = async () => {
  const nonce = Crypto.randomUUID();
  const nonceHash = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, nonce);

  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce: nonceHash,
    });
    return { identityToken, authorizationCode, nonce, displayName: getDisplayName(fullName) };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
};

/** The `appleAuth` service. `SignInButton` is Apple's own button, which its terms require. */
export const appleAuth = {
  isAvailable: Platform.OS === 'ios',
  requestCredential,
  SignInButton: AppleAuthentication.AppleAuthenticationButton,
};
