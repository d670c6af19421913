import { createSettingsStore } from './settings-store';

test('applies a language that cannot be stored', async () => {
  const store = createSettingsStore({
    getItem: async () => null,
    setItem: () => Promise.reject(new Error('ENOSPC')),
  });
  await store.getState().setLanguage('ro');
  expect(store.getState().language).toBe('ro');
});
