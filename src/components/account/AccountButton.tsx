import { DrawerActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar } from '../ui/Avatar';
import { Pressable } from '../ui/Pressable';

export function AccountButton() {
  const navigation = useNavigation();

  return (
    <Pressable
      aria-label="Open menu"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      style={styles.button}
    >
      <Avatar size={32} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 6 },
});
