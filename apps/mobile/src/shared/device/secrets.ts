import type { SecretStore } from '@port-tally/sync';
import * as SecureStore from 'expo-secure-store';

// iOS: readable by the background task while the screen is locked, and never moved to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keystore throws on any name with more than letters, digits, ".", "-" and "_". */
function entryFor(name: string): string {
  return name.replace(/[^A-Za-z0-9.-]/g, (other) => `_${other.charCodeAt(0)}_`);
}

export const secrets: SecretStore = {
  get: (name) => SecureStore.getItemAsync(entryFor(name), OPTIONS),
  set: (name, value) => SecureStore.setItemAsync(entryFor(name), value, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(entryFor(name), OPTIONS),
};
