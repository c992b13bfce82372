import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** Stays set while the sheet animates out. */
  confirmation: Confirmation | null;
  resolveAnswer: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ confirmation: null, resolveAnswer: null }));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolveAnswer?.(isConfirmed);
  useConfirmationStore.setState({ resolveAnswer: null });
}

/** Shows a confirmation sheet. Resolves to false when the user cancels or dismisses it. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolveAnswer) => useConfirmationStore.setState({ confirmation, resolveAnswer }));
}
