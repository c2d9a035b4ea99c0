import { showToast } from '@/stores/toastStore';
import type { Reminders } from './Reminders';
import { sendDevice } from './sendDevice';

/** A longer timer would fire at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map<string, ReturnType<typeof setTimeout>[]>();

function cancel(id: string): Promise<void> {
  timers.get(id)?.forEach((timer) => clearTimeout(timer));
  timers.delete(id);
  return Promise.resolve();
}

/** Shows reminders inside the app, for as long as its tab is open. */
export const localReminders: Reminders = {
  async schedule({ id, reminders }) {
    await cancel(id);
    const started = reminders.flatMap(({ title, body, at }) => {
      const show = () => showToast(`${title}: ${body}`);
      if (at === undefined) show();
      const delay = (at ?? 0) - Date.now();
      return delay > 0 && delay <= LONGEST_TIMER_MS ? [setTimeout(show, delay)] : [];
    });
    timers.set(id, started);
  },
  cancel,
  deadlineIds: () => Promise.resolve([...timers.keys()]),
  registerDevice: (accountId) => sendDevice(accountId, { pushToken: '', platform: 'web' }),
};
