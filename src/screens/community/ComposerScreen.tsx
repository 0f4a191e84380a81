import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet } from 'react-native';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { DraftArtistsField } from '../../components/composer/DraftArtistsField';
import { DraftMediaField } from '../../components/composer/DraftMediaField';
import { FormTextField } from '../../components/forms/FormTextField';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useComposerForm } from '../../hooks/community/useComposerForm';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { LIMITS } from '../../services/api/limits';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';

const TITLE = 'New post';

function ComposerForm({ userId }: { userId: string }) {
  const guardWrite = useWriteGuard();
  const { form, hasDraft, submitDraft, discardDraft } = useComposerForm(userId);
  const { control } = form;

  return (
    <Screen
      title={TITLE}
      offlineMessage="Offline – your draft is saved"
      actions={
        <Button label="Post" size="small" style={styles.postButton} {...guardWrite(submitDraft)} />
      }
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
          placeholder="#comeback #fancam"
          hint="Hashtags in your caption count too."
          autoCapitalize="none"
          autoCorrect={false}
        />
        {hasDraft && <Button label="Discard draft" variant="plain" onPress={discardDraft} />}
      </ScreenScrollView>
    </Screen>
  );
}

export function ComposerScreen() {
  const userId = useCurrentUserId();

  if (userId) return <ComposerForm key={userId} userId={userId} />;
  return (
    <Screen title={TITLE}>
      <ScreenScrollView>
        <SignInInvitation
          icon={ImagePlus}
          title="Sign in to post"
          message="Your draft will be here when you’re back."
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  postButton: { marginRight: spacing.sm },
});
