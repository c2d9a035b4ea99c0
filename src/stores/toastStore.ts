import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  tone: 'info' | 'danger';
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export const showToast = (text: string, tone: ToastMessage['tone'] = 'info'): void => useToastStore.setState({ toast: { text, tone } });

export const hideToast = (): void => useToastStore.setState({ toast: null });
