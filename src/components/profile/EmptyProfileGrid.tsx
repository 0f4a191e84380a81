import { StackActions, useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import type { GridRestriction, ProfileTab } from '../../hooks/profile/useProfile';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { ProfileOutput } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { StatusMessage, type StatusMessageProps } from '../ui/StatusMessage';

const OPEN_HOME = StackActions.popTo('Main', { screen: 'Tabs', params: { screen: 'Home' } });

const VISITOR_MESSAGES: Record<GridRestriction | ProfileTab, StatusMessageProps> = {
  blocked: {
    icon: Ban,
    title: 'You blocked this fan',
    message: 'Unblock them to see their posts and likes.',
  },
  private: {
    icon: Lock,
    title: 'Likes are private',
    message: 'This fan keeps their likes to themselves.',
  },
  posts: {
    icon: Images,
    title: 'No posts yet',
    message: 'Their photos and videos will appear here.',
  },
  liked: {
    icon: Heart,
    title: 'No likes yet',
    message: 'The stories and posts they like will appear here.',
  },
};

interface EmptyProfileGridProps {
  profile: ProfileOutput;
  tab: ProfileTab;
  restriction: GridRestriction | null;
}

export function EmptyProfileGrid({ profile, tab, restriction }: EmptyProfileGridProps) {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const visitorMessage = VISITOR_MESSAGES[restriction ?? tab];

  if (useCurrentUserId() !== profile.id) return <StatusMessage {...visitorMessage} />;
  return tab === 'posts' ? (
    <StatusMessage
      {...visitorMessage}
      message="Share a photo, a meme or a dance cover."
      action={{ label: 'Create a post', ...guardWrite(() => navigation.navigate('Composer')) }}
    />
  ) : (
    <StatusMessage
      {...visitorMessage}
      message="Tap the heart on a story or post, and it will appear here."
      action={{ label: 'Open your feed', onPress: () => navigation.dispatch(OPEN_HOME) }}
    />
  );
}
