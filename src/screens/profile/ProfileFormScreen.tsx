import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { AvatarField } from '../../components/account/AvatarField';
import { HandleField } from '../../components/account/HandleField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { QueryScreen } from '../../components/ui/QueryScreen';
import { useCurrentUserQuery } from '../../hooks/account/useCurrentUser';
import { handleSchema } from '../../hooks/account/useHandleStatus';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useImageUpload } from '../../hooks/media/useImageUpload';
import type { CurrentUserOutput } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import { createTextSchema } from '../../utils/textLength';

const TITLE = 'Edit profile';

const formSchema = z.object({
  handle: handleSchema,
  bio: createTextSchema(LIMITS.bioLength),
  avatarKey: z.string().nullish(),
});

function ProfileForm({ user }: { user: CurrentUserOutput }) {
  const updateProfile = useUpdateProfile();
  const avatarUpload = useImageUpload('avatar');
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { handle: user.handle ?? '', bio: user.bio, avatarKey: undefined },
  });

  return (
    <FormScreen
      title={TITLE}
      form={form}
      canSubmit={!avatarUpload.isUploading}
      onSubmit={updateProfile}
    >
      <Controller
        control={form.control}
        name="avatarKey"
        render={({ field }) => (
          <AvatarField savedUrl={user.avatarUrl} upload={avatarUpload} onChange={field.onChange} />
        )}
      />
      <Controller
        control={form.control}
        name="handle"
        render={({ field, fieldState }) => (
          <HandleField
            currentHandle={user.handle}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="bio"
        label="Bio"
        placeholder="Your bias, your era, your favorite B-side…"
        maximumLength={LIMITS.bioLength}
        multiline
      />
    </FormScreen>
  );
}

export function ProfileFormScreen() {
  const query = useCurrentUserQuery();

  return (
    <QueryScreen title={TITLE} query={query}>
      {user => <ProfileForm user={user} />}
    </QueryScreen>
  );
}
