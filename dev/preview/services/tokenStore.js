import { STORAGE_KEYS } from './storageKeys.js';

export const tokenStore = {
  load: async () => localStorage.getItem(STORAGE_KEYS.token),
  save: async (token) => localStorage.setItem(STORAGE_KEYS.token, token),
  clear: async () => localStorage.removeItem(STORAGE_KEYS.token),
  loadSignedOut: async () => JSON.parse(localStorage.getItem(STORAGE_KEYS.signedOut)) ?? [],
  saveSignedOut: async (tokens) => localStorage.setItem(STORAGE_KEYS.signedOut, JSON.stringify(tokens)),
};
