import { storage } from './storage.js';

// A browser has no keychain. The web build is only the demo, whose secrets are throwaway.
export const secretStorage = {
  getItem: (key) => storage.getItem(`secret.${key}`),
  setItem: (key, text) => storage.setItem(`secret.${key}`, text),
  removeItem: (key) => storage.removeItem(`secret.${key}`),
};
