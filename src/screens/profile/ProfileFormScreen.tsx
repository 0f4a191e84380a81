import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AvatarField } from '../../components/account/AvatarField';
import { HandleField } from '../../components/account/HandleField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { ProfileFormSkeleton } from '../../components/profile/ProfileSkeletons';
import { QueryScreen } from '../../components/ui/QueryScreen';
import { useCurrentUserQuery } from '../../hooks/account/useCurrentUser';
import { handleSchema } from '../../hooks/account/useHandleStatus';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useIsUploadingImage } from '../../hooks/media/useImageUpload';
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
  const isUploadingAvatar = useIsUploadingImage('avatar');
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { handle: user.handle ?? '', bio: user.bio, avatarKey: undefined },
  });

  return (
    <FormScreen title={TITLE} form={form} canSubmit={!isUploadingAvatar} onSubmit={updateProfile}>
      <AvatarField control={form.control} name="avatarKey" savedUrl={user.avatarUrl} />
      <HandleField control={form.control} name="handle" currentHandle={user.handle} />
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
    <QueryScreen title={TITLE} query={query} skeleton={<ProfileFormSkeleton />}>
      {user => <ProfileForm user={user} />}
    </QueryScreen>
  );
}
