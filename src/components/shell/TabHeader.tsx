import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AccountButton } from '../account/AccountButton';
import { MessagesButton } from '../messages/MessagesButton';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Wordmark } from '../ui/Wordmark';

const NARROW_SCREEN_WIDTH = 360;

export function TabHeader({ title }: { title?: string }) {
  const navigation = useNavigation();
  const variant = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 'heading' : 'title';

  return (
    <View style={styles.header}>
      <AccountButton />
      <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant={variant} numberOfLines={1} allowFontScaling={false}>
            {title}
          </Text>
        ) : (
          <Wordmark variant={variant} />
        )}
      </View>
      <NotificationsButton />
      <MessagesButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: 48, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: { flex: 1, alignItems: 'center' },
});
