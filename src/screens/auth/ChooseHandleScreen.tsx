import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AvatarField } from '../../components/account/AvatarField';
import { ConsentField } from '../../components/account/ConsentField';
import { HandleField } from '../../components/account/HandleField';
import { FormError } from '../../components/forms/FormError';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { Text } from '../../components/ui/Text';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { handleSchema } from '../../hooks/account/useHandleStatus';
import { signOut } from '../../hooks/account/useSignOut';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useIsUploadingImage } from '../../hooks/media/useImageUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/api/errors';
import { requestConfirmation } from '../../stores/confirmationStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import type { ScreenProps } from '../../types/navigation';

const formSchema = z.object({
  handle: handleSchema,
  avatarKey: z.string().nullish(),
  hasConsented: z.boolean().refine(Boolean, 'Confirm this to create your profile'),
});

async function confirmCancellation() {
  const isConfirmed = await requestConfirmation({
    title: 'Finish later?',
    message: 'You’ll browse as a guest until you sign in again and choose a handle.',
    confirmLabel: 'Finish later',
    cancelLabel: 'Keep going',
  });
  if (isConfirmed) signOut();
}

/** The second step of a first sign-in. It ends with a handle or with a sign-out. */
export function ChooseHandleScreen({ navigation }: ScreenProps<'ChooseHandle'>) {
  const isOnline = useIsOnline();
  const isGuest = useCurrentUserId() === null;
  const hasHandle = Boolean(useCurrentUser()?.handle);
  const isFinished = isGuest || hasHandle;
  const updateProfile = useUpdateProfile();
  const isUploadingAvatar = useIsUploadingImage('avatar');
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { handle: '', hasConsented: false },
  });

  usePreventRemove(!isFinished, confirmCancellation);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const submitForm = handleSubmit(({ handle, avatarKey }) =>
    updateProfile({ handle, avatarKey }).catch(error =>
      setError('root', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Screen title="Choose your handle" offlineMessage="Offline – reconnect to finish">
      <ScreenScrollView>
        <Text color="textMuted" align="center">
          This is how other fans will know you.
        </Text>
        <AvatarField control={control} name="avatarKey" savedUrl={null} />
        <HandleField control={control} name="handle" />
        <ConsentField control={control} name="hasConsented" />
        {formState.errors.root?.message && <FormError message={formState.errors.root.message} />}
        <Button
          label="Join Fanchant"
          size="large"
          isLoading={formState.isSubmitting}
          disabled={!isOnline || isUploadingAvatar}
          onPress={() => submitForm()}
        />
      </ScreenScrollView>
    </Screen>
  );
}
