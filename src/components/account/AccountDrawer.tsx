import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import PenLine from 'lucide-react-native/icons/pen-line';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { DrawerArtists } from './DrawerArtists';

export function AccountDrawer({ navigation: drawer }: DrawerContentComponentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { navigate } = navigation;
  const userId = useCurrentUserId();
  const user = useCurrentUser();
  const greeting = userId === null ? 'Hello, guest' : 'Hello';
  const note = userId === null ? 'Sign in to like, post and chat with other fans.' : user?.bio;

  // Every row opens a screen above the tabs, and the drawer closes underneath it.
  useEffect(() => navigation.addListener('blur', () => drawer.closeDrawer()), [navigation, drawer]);

  return (
    <ScrollView
      style={{ marginTop: insets.top }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <View style={styles.header}>
        <Avatar user={user} size={64} />
        <Text variant="heading" numberOfLines={1} style={styles.name}>
          {user?.handle ? `@${user.handle}` : greeting}
        </Text>
        {note ? (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {note}
          </Text>
        ) : null}
        {userId === null && (
          <Button label="Sign in" onPress={() => navigate('SignIn')} style={styles.signInButton} />
        )}
      </View>
      <View style={styles.section}>
        {user?.suspensionReason ? (
          <ListRow
            icon={ShieldAlert}
            label="Account suspended"
            isDestructive
            onPress={() => navigate('Suspension')}
          />
        ) : null}
        {userId !== null && (
          <>
            <ListRow
              icon={UserRound}
              label="Profile"
              onPress={() => navigate('Profile', { userId })}
            />
            <ListRow icon={Bookmark} label="Saved" onPress={() => navigate('Saved')} />
          </>
        )}
        {user?.role === 'editor' && (
          <ListRow icon={PenLine} label="Editor mode" onPress={() => navigate('EditorOverview')} />
        )}
        <ListRow icon={Settings} label="Settings" onPress={() => navigate('Settings')} />
        <ListRow icon={MessageSquareHeart} label="Feedback" onPress={() => navigate('Feedback')} />
      </View>
      <View style={styles.section}>
        <DrawerArtists />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  name: { marginTop: spacing.sm },
  signInButton: { marginTop: spacing.md },
  section: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
