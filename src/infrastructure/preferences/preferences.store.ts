import { z } from 'zod';
import { create } from 'zustand';
import { readStoredValue, writeStoredValue } from '../storage/device-storage';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'es']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const defaultPreferences: Preferences = { theme: 'system', language: 'system' };

/** The settings of this device. They outlive a sign-out. */
export const usePreferencesStore = create<Preferences>(() => defaultPreferences);

export async function loadPreferences(): Promise<void> {
  usePreferencesStore.setState((await readStoredValue(STORAGE_KEY, preferencesSchema)) ?? defaultPreferences);
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
  void writeStoredValue(STORAGE_KEY, usePreferencesStore.getState());
}
