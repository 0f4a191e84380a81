import UsersRound from 'lucide-react-native/icons/users-round';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { ProfileSkeleton } from '../../components/profile/ProfileSkeletons';
import { ProfileView } from '../../components/profile/ProfileView';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useProfile } from '../../hooks/profile/useProfile';
import { getErrorCode } from '../../services/api/errors';
import { useCurrentUserId } from '../../stores/sessionStore';
import type { ScreenProps } from '../../types/navigation';

/** The viewer's own profile, or another fan's. */
export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  const isGuest = useCurrentUserId() === null;
  const query = useProfile(route.params.userId);
  const isDeleted = getErrorCode(query.error) === 'not_found';

  if (isGuest) {
    return (
      <Screen title="Profile">
        <SignInInvitation
          icon={UsersRound}
          title="Meet the fans"
          message="Sign in to see this fan’s posts and likes, and to follow them."
        />
      </Screen>
    );
  }
  if (query.data && !isDeleted) return <ProfileView key={query.data.id} profile={query.data} />;
  return (
    <Screen title="Profile">
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
