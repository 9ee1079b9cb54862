import { createMemoryStorage } from './memoryStorage';

const STORAGE_KEY = 'daytile.tokens';

export const createFakeTokenStorage = (storage = createMemoryStorage()) => ({
  load: async () => JSON.parse(storage.getItem(STORAGE_KEY)),
  save: async (tokens) => storage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clear: async () => storage.removeItem(STORAGE_KEY),
});
