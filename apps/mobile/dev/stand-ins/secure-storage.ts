import type { SecureStorage } from "../../src/services/secure-storage";

/** Creates a `SecureStorage` that lives as long as the returned object, for tests. */
export function createMemorySecureStorage(): SecureStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async (key) => void valueByKey.delete(key),
  };
}

/** A browser has no keychain, so the preview keeps these values unencrypted. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
