import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

export interface SecureStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Keeps values out of backups, and readable if a request finishes after the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorageAdapter = {
  getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
