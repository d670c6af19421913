import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '@/services/services';

import { parseStoredJson } from '../parse-stored-json';

const STORAGE_KEY = 'plico.settings';

const settingsSchema = z.object({
  version: z.literal(1),
  language: z.enum(['system', 'it', 'ro', 'en']),
});

export type LanguageSetting = z.infer<typeof settingsSchema>['language'];

export interface SettingsState {
  isLoaded: boolean;
  language: LanguageSetting;
  load(): Promise<void>;
  setLanguage(language: LanguageSetting): Promise<void>;
}

export function createSettingsStore(preferences: KeyValueStore): StoreApi<SettingsState> {
  return createStore<SettingsState>((set) => ({
    isLoaded: false,
    language: 'system',

    async load() {
      const text = await preferences.getItem(STORAGE_KEY).catch(() => null);
      set({
        isLoaded: true,
        language: parseStoredJson(settingsSchema, text)?.language ?? 'system',
      });
    },

    async setLanguage(language) {
      set({ language });
      // On a full disk, the choice lasts until the app closes.
      await preferences
        .setItem(STORAGE_KEY, JSON.stringify({ version: 1, language }))
        .catch(() => undefined);
    },
  }));
}
