import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** A second choice besides confirming and cancelling. */
  alternativeLabel?: string;
  /** Defaults to "Cancel"; null hides the button. */
  cancelLabel?: string | null;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

export type DialogResult = 'confirm' | 'alternative' | 'cancel';

interface DialogState {
  dialog: (DialogOptions & { resolve: (result: DialogResult) => void }) | null;
}

export const useDialogStore = create<DialogState>(() => ({ dialog: null }));

export function closeDialog(result: DialogResult): void {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  dialog?.resolve(result);
}

/** Shows the app's dialog, and cancels the one that is open. */
export function showDialog(options: DialogOptions): Promise<DialogResult> {
  closeDialog('cancel');
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}

export async function requestConfirmation(options: DialogOptions): Promise<boolean> {
  return (await showDialog(options)) === 'confirm';
}
