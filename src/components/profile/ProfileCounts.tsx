import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ProfileOutput } from '../../services/api/generated';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import type { FollowListKind } from '../../types/navigation/accountRoutes';
import { formatCount } from '../../utils/numbers';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface ProfileCountsProps {
  profile: ProfileOutput;
  onPressPosts: () => void;
}

export function ProfileCounts({ profile, onPressPosts }: ProfileCountsProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: userId, handle, postCount, followerCount, followingCount } = profile;

  function openFollowList(kind: FollowListKind) {
    navigation.dispatch(StackActions.push('ProfileFollows', { userId, handle, kind }));
  }

  const tiles = [
    { count: postCount, label: postCount === 1 ? 'Post' : 'Posts', onPress: onPressPosts },
    {
      count: followerCount,
      label: followerCount === 1 ? 'Follower' : 'Followers',
      onPress: () => openFollowList('followers'),
    },
    { count: followingCount, label: 'Following', onPress: () => openFollowList('following') },
  ];

  return (
    <View style={styles.row}>
      {tiles.map(({ count, label, onPress }) => (
        <Pressable
          key={label}
          aria-label={`${count} ${label}`}
          onPress={onPress}
          style={styles.tile}
        >
          <Text variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatCount(count)}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
