import UsersRound from 'lucide-react-native/icons/users-round';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { ProfileSkeleton } from '../../components/profile/ProfileSkeletons';
import { ProfileView } from '../../components/profile/ProfileView';
import { QueryScreen } from '../../components/ui/QueryScreen';
import { Screen } from '../../components/ui/Screen';
import { useProfile } from '../../hooks/profile/useProfile';
import { useCurrentUserId } from '../../stores/sessionStore';
import type { ScreenProps } from '../../types/navigation';

/** The viewer's own profile, or another fan's. */
export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  const isGuest = useCurrentUserId() === null;
  const query = useProfile(route.params.userId);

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
  return (
    <QueryScreen title="Profile" query={query} skeleton={<ProfileSkeleton />}>
      {profile => <ProfileView key={profile.id} profile={profile} />}
    </QueryScreen>
  );
}
