import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface ToastOptions {
  title: string;
  message?: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'error' | 'warning' | 'info';
  icon?: LucideIcon;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** Shown below the title row. */
  content?: ReactNode;
  /** Defaults to `top`. */
  edge?: 'top' | 'bottom';
}

interface ToastState {
  toast: ToastOptions | null;
  /** Increases with each toast, so that a repeated toast restarts its animation and timer. */
  sequenceNumber: number;
  /** The measured height of the latest toast. */
  height: number;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  sequenceNumber: 0,
  height: 0,
}));

/** Replaces the visible toast with `toast`. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState(({ sequenceNumber }) => ({ toast, sequenceNumber: sequenceNumber + 1 }));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
