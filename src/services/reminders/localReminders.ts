import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notify, withdraw } from '../notifications';
import type { Reminders } from './Reminders';
import { sendDevice } from './sendDevice';

/** Tells a deadline's notifications from those of a running trip. An id holds no slash. */
const PREFIX = 'deadline/';
const prefixOf = (deadlineId: string) => `${PREFIX}${deadlineId}/`;

async function waitingIds(prefix: string): Promise<string[]> {
  const waiting = await Notifications.getAllScheduledNotificationsAsync();
  return waiting.map(({ identifier }) => identifier).filter((id) => id.startsWith(prefix));
}

async function waitingAndShownIds(prefix: string): Promise<string[]> {
  const shown = (await Notifications.getPresentedNotificationsAsync()).map(
    ({ request }) => request.identifier,
  );
  return [...(await waitingIds(prefix)), ...shown.filter((id) => id.startsWith(prefix))];
}

export const localReminders: Reminders = {
  async schedule({ id, reminders }) {
    const prefix = prefixOf(id);
    const wanted = reminders.map(({ key }) => prefix + key);
    for (const waiting of await waitingIds(prefix)) {
      if (!wanted.includes(waiting)) await withdraw(waiting);
    }
    for (const { key, at, ...texts } of reminders) {
      if (at === undefined || at > Date.now()) await notify({ id: prefix + key, ...texts }, at);
    }
  },

  async cancel(id) {
    for (const notification of await waitingAndShownIds(prefixOf(id))) await withdraw(notification);
  },

  async deadlineIds() {
    return [...new Set((await waitingAndShownIds(PREFIX)).flatMap((id) => id.split('/')[1] ?? []))];
  },

  async registerDevice(accountId) {
    // A build without push credentials has no token. Reminders are scheduled on the phone and need
    // none.
    const pushToken = await Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => '',
    );
    await sendDevice(accountId, { pushToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
  },
};
