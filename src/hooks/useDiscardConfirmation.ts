import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requestConfirmation } from '../stores/confirmationStore';

/** Asks before the back button or gesture closes a screen that has unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
