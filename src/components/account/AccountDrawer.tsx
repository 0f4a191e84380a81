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
import { ListRow } from '../ui/ListRow';
import { DrawerArtists } from './DrawerArtists';
import { DrawerHeader } from './DrawerHeader';

export function AccountDrawer({ navigation: drawer }: DrawerContentComponentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { navigate } = navigation;
  const userId = useCurrentUserId();
  const user = useCurrentUser();

  // Every row opens a screen above the tabs, and the drawer closes underneath it.
  useEffect(() => navigation.addListener('blur', () => drawer.closeDrawer()), [navigation, drawer]);

  return (
    <View style={styles.drawer}>
      <ScrollView
        style={{ marginTop: insets.top }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <DrawerHeader />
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
            <ListRow
              icon={PenLine}
              label="Editor mode"
              onPress={() => navigate('EditorOverview')}
            />
          )}
          <ListRow icon={Settings} label="Settings" onPress={() => navigate('Settings')} />
          <ListRow
            icon={MessageSquareHeart}
            label="Feedback"
            onPress={() => navigate('Feedback')}
          />
        </View>
        <View style={styles.section}>
          <DrawerArtists />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  drawer: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  section: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
