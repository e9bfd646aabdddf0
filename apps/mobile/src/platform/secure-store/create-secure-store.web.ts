import type { SecureStore } from './secure-store';

/** localStorage never holds the session token: on the web that is an HttpOnly cookie. */
export function createSecureStore(): SecureStore {
  return {
    getValue: (key) => Promise.resolve(localStorage.getItem(key)),
    setValue: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    deleteValue: (key) => Promise.resolve(localStorage.removeItem(key)),
  };
}
