import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ProfileOutput } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { ArtistChips } from '../catalog/ArtistChips';
import { HashtagText } from '../content/HashtagText';
import { MessageUserButton } from '../messages/MessageUserButton';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { FollowButton } from './FollowButton';
import { UnblockButton } from './UnblockButton';

export const PROFILE_AVATAR_SIZE = 96;
const LONG_HANDLE_LENGTH = 17;

function ProfileActions({ profile }: { profile: ProfileOutput }) {
  const { navigate } = useNavigation();

  if (useCurrentUserId() === profile.id) {
    return (
      <>
        <IconButton
          icon={MessageSquareHeart}
          label="Feedback"
          variant="outline"
          onPress={() => navigate('Feedback')}
        />
        <IconButton
          icon={Settings}
          label="Settings"
          variant="outline"
          onPress={() => navigate('Settings')}
        />
        <Button label="Edit" aria-label="Edit profile" onPress={() => navigate('EditProfile')} />
      </>
    );
  }
  if (profile.isBlocked) return <UnblockButton user={profile} size="medium" />;
  return (
    <>
      <MessageUserButton userId={profile.id} />
      <FollowButton user={profile} size="medium" />
    </>
  );
}

/** The avatar, which overlaps the banner above it, with the actions, handle, bio and artists. */
export function ProfileSummary({ profile }: { profile: ProfileOutput }) {
  const styles = useStyles();

  return (
    <View style={styles.summary}>
      <View style={styles.avatarRow}>
        <View style={styles.avatarRing}>
          <Avatar user={profile} size={PROFILE_AVATAR_SIZE} />
        </View>
        <View style={styles.actions}>
          <ProfileActions profile={profile} />
        </View>
      </View>
      <View style={styles.nameRow}>
        <Text
          role="heading"
          variant={profile.handle.length < LONG_HANDLE_LENGTH ? 'title' : 'heading'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.handle}
        >
          @{profile.handle}
        </Text>
        {profile.role === 'editor' && <StatusTag label="Editor" icon={BadgeCheck} color="link" />}
        {profile.followsViewer && <StatusTag label="Follows you" />}
      </View>
      {profile.bio !== '' && <HashtagText text={profile.bio} />}
      <ArtistChips artistIds={profile.followedArtistIds} maximumCount={6} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: spacing.sm },
  avatarRow: { flexDirection: 'row', alignItems: 'flex-start' },
  avatarRing: {
    marginTop: -PROFILE_AVATAR_SIZE / 2,
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  handle: { maxWidth: '100%' },
}));
