import { DrawerActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { Avatar } from '../ui/Avatar';
import { Pressable } from '../ui/Pressable';

export function AccountButton() {
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <Pressable
      aria-label="Open menu"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      style={styles.button}
    >
      <Avatar user={user} size={32} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 6 },
});
