import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { SecureStorage } from "../secure-storage";

export const deviceSecureStorage: SecureStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
