import type { SecureStore } from '@home-energy/mobile/services';

/** Holds no secret: in a browser, the refresh token is an HttpOnly cookie. */
export const localStore: SecureStore = {
  get: (key) => Promise.resolve(localStorage.getItem(key)),
  set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  delete: (key) => Promise.resolve(localStorage.removeItem(key)),
};
