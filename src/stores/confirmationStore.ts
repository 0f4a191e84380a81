import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (Confirmation & { submitAnswer: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

/** Shows the dialog in place of any pending one, and resolves to whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useConfirmationStore.getState().request?.submitAnswer(false);
  return new Promise(resolve => {
    function submitAnswer(isConfirmed: boolean) {
      useConfirmationStore.setState({ request: null });
      resolve(isConfirmed);
    }
    useConfirmationStore.setState({ request: { ...confirmation, submitAnswer } });
  });
}
