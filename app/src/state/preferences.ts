import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from './store.ts';

const STORAGE_KEY = 'preferences';
const DEFAULTS = { hideAmounts: false, biometric: false };

/** Choices that belong to this device. The app draws nothing until they are loaded, so hidden amounts never flash. */
export const preferences = createStore(DEFAULTS);

export async function loadPreferences(): Promise<void> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY);
  preferences.set({ ...DEFAULTS, ...JSON.parse(saved ?? '{}') });
}

export function savePreferences(change: Partial<typeof DEFAULTS>): Promise<void> {
  preferences.set({ ...preferences.get(), ...change });
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences.get()));
}
