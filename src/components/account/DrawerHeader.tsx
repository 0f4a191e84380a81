import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

export function DrawerHeader() {
  const { navigate } = useNavigation();
  const userId = useCurrentUserId();
  const user = useCurrentUser();
  const isGuest = userId === null;
  const greeting = isGuest ? 'Hello, guest' : 'Hello';
  const description = isGuest ? 'Sign in to like, post and chat with other fans.' : user?.bio;
  const summary = (
    <>
      <Avatar user={user} size={64} />
      <Text variant="heading" numberOfLines={1} style={styles.name}>
        {user?.handle ? `@${user.handle}` : greeting}
      </Text>
      {description ? (
        <Text variant="caption" color="textMuted" numberOfLines={3}>
          {description}
        </Text>
      ) : null}
    </>
  );

  return isGuest ? (
    <View style={styles.header}>
      {summary}
      <Button label="Sign in" onPress={() => navigate('SignIn')} style={styles.signInButton} />
    </View>
  ) : (
    <Pressable role="link" onPress={() => navigate('Profile', { userId })} style={styles.header}>
      {summary}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  name: { marginTop: spacing.sm },
  signInButton: { marginTop: spacing.md },
});
