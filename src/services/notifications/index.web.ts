import type * as Native from '.';

// The browser build has no system notifications. Whatever a phone announces is also shown on a
// screen.
export const mayNotify: typeof Native.mayNotify = () => Promise.resolve(true);
export const askToNotify: typeof Native.askToNotify = () => Promise.resolve(true);
export const notify: typeof Native.notify = () => Promise.resolve();
export const withdraw: typeof Native.withdraw = () => Promise.resolve();
export const showNotificationsInFront: typeof Native.showNotificationsInFront = () => undefined;
