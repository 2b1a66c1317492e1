import type { Credentials } from './credentials-types';

/** The server sets and clears an HttpOnly cookie, so scripts never store or read the token. */
export const credentials: Credentials = {
  cookieMode: 'same-origin',
  getHeaders: () => ({}),
  getToken: () => null,
  restore: () => Promise.resolve(true),
  save: () => Promise.resolve(),
  clear: () => Promise.resolve(),
};
