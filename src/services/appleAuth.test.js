import { signInAsync } from 'expo-apple-authentication';

import { appleAuth } from './appleAuth';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'random-nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

test('Apple receives the hash of the nonce, and the caller the nonce itself', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', fullName: null });

  const credential = await appleAuth.requestCredential();

  expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(random-nonce)');
  expect(credential).toEqual({ identityToken: 'token', nonce: 'random-nonce' });
});

test('the credential has the authorization code', async () => {
  signInAsync.mockResolvedValue({ authorizationCode: 'code', fullName: null });

  expect((await appleAuth.requestCredential()).authorizationCode).toBe('code');
});

test('the name of a first sign-in becomes the display name', async () => {
  signInAsync.mockResolvedValue({ fullName: { givenName: 'Ada', familyName: 'Lovelace' } });

  expect((await appleAuth.requestCredential()).displayName).toBe('Ada Lovelace');
});

test('a cancelled dialog resolves to null', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await appleAuth.requestCredential()).toBeNull();
});

test('any other failure rejects', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(appleAuth.requestCredential()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
