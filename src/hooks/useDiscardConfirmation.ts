import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requestConfirmation } from '../stores/confirmationStore';

const DEFAULT_WORDING = { title: 'Discard changes?', message: 'Your edits won’t be saved.' };

/** Asks before the back button or gesture closes a screen that has unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean, wording = DEFAULT_WORDING): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      ...wording,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
