import type * as Native from './tokenStore';

const KEY = 'logbook.session';

export const tokenStore: typeof Native.tokenStore = {
  read: () => Promise.resolve(localStorage.getItem(KEY)),
  write: (value) => Promise.resolve(localStorage.setItem(KEY, value)),
  clear: () => Promise.resolve(localStorage.removeItem(KEY)),
};
