import { StyleSheet, View } from 'react-native';
import type { ProfileOutput } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { COMPACT_FONT_SCALE } from '../../theme';
import { formatUserName } from '../../utils/userNames';
import { FloatingTopBar } from '../shell/FloatingTopBar';
import { Text } from '../ui/Text';
import { ProfileMenuButton } from './ProfileMenuButton';

interface ProfileTopBarProps {
  profile: ProfileOutput;
  isOpaque: boolean;
}

export function ProfileTopBar({ profile, isOpaque }: ProfileTopBarProps) {
  const isOwnProfile = useCurrentUserId() === profile.id;
  const name = formatUserName(profile);

  return (
    <View style={styles.overlay}>
      <FloatingTopBar
        isOpaque={isOpaque}
        share={{ label: 'Share profile', title: name, path: `users/${profile.id}` }}
        renderMenuButton={variant =>
          !isOwnProfile && <ProfileMenuButton profile={profile} variant={variant} />
        }
      >
        <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {name}
        </Text>
      </FloatingTopBar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
