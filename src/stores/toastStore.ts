import { SECOND } from '@logbook/core/time/units';
import { create } from 'zustand';

interface ToastMessage {
  text: string;
  tone: 'info' | 'danger';
}

const SHOWN_FOR_MS = 6 * SECOND;

/** Several, since saving a trip can bring a reminder at the same moment. */
export const useToastStore = create<{ toasts: ToastMessage[] }>(() => ({ toasts: [] }));

export function showToast(text: string, tone: ToastMessage['tone'] = 'info'): void {
  const toast = { text, tone };
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter((shown) => shown.text !== text), toast],
  }));
  setTimeout(
    () =>
      useToastStore.setState(({ toasts }) => ({
        toasts: toasts.filter((shown) => shown !== toast),
      })),
    SHOWN_FOR_MS,
  );
}

export const hideToasts = (): void => useToastStore.setState({ toasts: [] });
