import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { deleteCurrentUserMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { showToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/confirmationStore';
import { endSession } from '../../stores/sessionStore';

/** confirmDeletion asks for confirmation, deletes the account and returns to the tabs. */
export function useDeleteAccount() {
  const navigation = useNavigation();
  const { mutate: deleteAccount, isPending } = useMutation({
    ...deleteCurrentUserMutation(),
    onSuccess() {
      navigation.dispatch(StackActions.popTo('Main'));
      endSession();
      showToast('Your account was deleted');
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message:
        'Your profile disappears now. Your posts, comments, likes and follows are erased within 24 hours, and your messages show as “Deleted user”. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount({});
  }

  return { confirmDeletion, isDeleting: isPending };
}
