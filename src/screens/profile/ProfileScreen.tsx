import UsersRound from 'lucide-react-native/icons/users-round';
import { GuestScreen } from '../../components/account/GuestScreen';
import { ProfileSkeleton } from '../../components/profile/ProfileSkeletons';
import { ProfileView } from '../../components/profile/ProfileView';
import { QueryScreen } from '../../components/ui/QueryScreen';
import { getLoadStatus } from '../../hooks/loadStatus';
import { useProfile } from '../../hooks/profile/useProfile';
import { useCurrentUserId } from '../../stores/sessionStore';
import type { ScreenProps } from '../../types/navigation';

/** The viewer's own profile, or another fan's. */
export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  const isGuest = useCurrentUserId() === null;
  const query = useProfile(route.params.userId);

  if (isGuest) {
    return (
      <GuestScreen
        screenTitle="Profile"
        icon={UsersRound}
        title="Meet the fans"
        message="Sign in to see this fan’s posts and likes, and to follow them."
      />
    );
  }
  if (getLoadStatus(query) === 'loading') return <ProfileSkeleton />;
  return (
    <QueryScreen title="Profile" query={query}>
      {profile => <ProfileView key={profile.id} profile={profile} />}
    </QueryScreen>
  );
}
