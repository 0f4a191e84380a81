import { LinearGradient } from 'expo-linear-gradient';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ConversationOutput } from '../../services/api/generated';
import { brandColors, radii } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { RemoteImage } from '../ui/RemoteImage';

interface ConversationAvatarProps {
  conversation: ConversationOutput;
  size: number;
}

/** The peer of a DM, or two members of a group. */
export function ConversationAvatar({ conversation, size }: ConversationAvatarProps) {
  const styles = useStyles();
  if (conversation.peer) return <Avatar user={conversation.peer} size={size} />;

  const [backUrl, frontUrl] = conversation.avatarUrls;
  const frame = { width: size, height: size };
  if (!backUrl || !frontUrl) {
    return (
      <LinearGradient
        aria-hidden
        colors={brandColors.iconTileGradient}
        style={[styles.fallback, frame]}
      >
        <UsersRound size={size * 0.46} color={brandColors.onBadge} />
      </LinearGradient>
    );
  }
  return (
    <View style={frame}>
      <RemoteImage url={backUrl} style={styles.back} />
      <View style={styles.frontRing}>
        <RemoteImage url={frontUrl} style={styles.front} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fallback: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  back: { width: '68%', height: '68%', borderRadius: radii.pill },
  frontRing: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: '76%',
    height: '76%',
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  front: { flex: 1, borderRadius: radii.pill },
}));
