import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../services';

// A refresh token belongs to one device, so a backup must not carry it to another.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The Keychain outlives an uninstall, so a secret counts only while this install's mark is there. */
const markOf = (key: string): string => `hasSecret/${key}`;

export const secrets: SecretStore = {
  async getItem(key) {
    const isOurs = await AsyncStorage.getItem(markOf(key));
    return isOurs ? SecureStore.getItemAsync(key, options) : null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, options);
    await AsyncStorage.setItem(markOf(key), 'true');
  },
  async removeItem(key) {
    await SecureStore.deleteItemAsync(key, options);
    await AsyncStorage.removeItem(markOf(key));
  },
};
