import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'daytile.tokens';

/** A notification action reads the tokens while the phone is locked. */
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureTokenStorage = {
  load: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS)),
  save: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORAGE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
