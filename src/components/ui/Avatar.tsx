import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii } from '../../theme';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface AvatarProps {
  /** Absent for a guest. */
  user?: { handle: string | null; avatarUrl: string | null } | null;
  size?: number;
}

export function Avatar({ user, size = 40 }: AvatarProps) {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: radii.pill };

  if (user?.avatarUrl) return <RemoteImage url={user.avatarUrl} style={shape} />;
  return (
    <View aria-hidden style={[styles.fallback, shape]}>
      {user?.handle ? (
        <Text
          variant="title"
          color="textMuted"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {user.handle.charAt(0).toUpperCase()}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size * 0.55} color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
