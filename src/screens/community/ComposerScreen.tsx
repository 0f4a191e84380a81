import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { GuestScreen } from '../../components/account/GuestScreen';
import { DraftArtistsField } from '../../components/composer/DraftArtistsField';
import { DraftMediaField } from '../../components/composer/DraftMediaField';
import { FormTextField } from '../../components/forms/FormTextField';
import { Button } from '../../components/ui/Button';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useIsSuspended } from '../../hooks/account/useCurrentUser';
import { useComposerForm } from '../../hooks/community/useComposerForm';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { LIMITS } from '../../services/api/limits';
import { useCurrentUserId } from '../../stores/sessionStore';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'New post';

function ComposerForm({ userId, hashtag }: { userId: string; hashtag?: string }) {
  const guardWrite = useWriteGuard();
  const { form, hasDraft, submitDraft, discardDraft } = useComposerForm(userId, hashtag);
  const { control } = form;

  return (
    <Screen
      title={TITLE}
      offlineMessage="Offline – your draft is saved"
      actions={<HeaderButton label="Post" {...guardWrite(submitDraft)} />}
    >
      <ScreenScrollView>
        <DraftMediaField form={form} />
        <FormTextField
          control={control}
          name="caption"
          label="Caption"
          placeholder="Tell other fans about it"
          multiline
          maximumLength={LIMITS.captionLength}
        />
        <DraftArtistsField control={control} />
        <FormTextField
          control={control}
          name="hashtagText"
          label="Hashtags"
          placeholder="Such as #fancam"
          hint="Hashtags in your caption count too."
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="twitter"
        />
        {hasDraft && <Button label="Discard draft" variant="plain" onPress={discardDraft} />}
      </ScreenScrollView>
    </Screen>
  );
}

function SuspendedComposer() {
  const navigation = useNavigation();
  return (
    <Screen title={TITLE}>
      <ScreenScrollView>
        <StatusMessage
          icon={ShieldAlert}
          title="Your account is suspended"
          message="You can post again once the suspension is lifted."
          action={{ label: 'See why', onPress: () => navigation.navigate('Suspension') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

export function ComposerScreen({ route }: ScreenProps<'Composer'>) {
  const userId = useCurrentUserId();
  const isSuspended = useIsSuspended();

  if (isSuspended) return <SuspendedComposer />;
  if (userId) return <ComposerForm key={userId} userId={userId} hashtag={route.params?.hashtag} />;
  return (
    <GuestScreen
      screenTitle={TITLE}
      icon={ImagePlus}
      title="Sign in to post"
      message="Your draft will be here when you’re back."
    />
  );
}
