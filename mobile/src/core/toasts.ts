import { create } from 'zustand';
import { messageOf } from './errors';

export interface Toast {
  title?: string;
  message: string;
  tone?: 'good' | 'warm' | 'danger';
  action?: { label: string; onPress: () => void };
}

export const useShownToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useShownToast.setState({ toast });
}

export function hideToast(): void {
  useShownToast.setState({ toast: null });
}

export function showFailure(error: unknown): void {
  showToast({ message: messageOf(error), tone: 'danger' });
}
