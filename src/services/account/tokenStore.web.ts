import type * as Native from './tokenStore';

export const tokenStore: typeof Native.tokenStore = (name) => {
  const key = `logbook.${name}`;
  return {
    read: () => Promise.resolve(localStorage.getItem(key)),
    write: (value) => Promise.resolve(localStorage.setItem(key, value)),
    clear: () => Promise.resolve(localStorage.removeItem(key)),
  };
};
