import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** Kept out of backups, so that a session never moves to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * iOS keeps the keychain when an app is deleted, but not the setting that locks the app. A secret therefore counts
 * only beside a mark in ordinary storage, or reinstalling would be a way past the lock.
 */
const markOf = (key: string) => `installed:${key}`;

export const secureStorage = {
  get: async (key: string) =>
    (await AsyncStorage.getItem(markOf(key))) ? SecureStore.getItemAsync(key, OPTIONS) : null,
  async set(key: string, value: string) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(markOf(key), 'yes');
  },
  remove: (key: string) => SecureStore.deleteItemAsync(key, OPTIONS),
};
