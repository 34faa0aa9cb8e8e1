import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  actions?: { label: string; onPress: () => void }[];
  durationMs?: number;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the toast on screen. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
