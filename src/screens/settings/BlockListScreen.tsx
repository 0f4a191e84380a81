import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { UnblockButton } from '../../components/profile/UnblockButton';
import { UserRow } from '../../components/profile/UserRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listBlockedUsersInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { spacing } from '../../theme';

export function BlockListScreen() {
  const blockedUsers = usePagedQuery(listBlockedUsersInfiniteOptions());

  return (
    <Screen title="Blocked users">
      <PagedList
        query={blockedUsers}
        rowGap={0}
        renderItem={({ item }) => (
          <UserRow user={item} description="" accessory={<UnblockButton user={item} />} />
        )}
        header={
          blockedUsers.items.length > 0 && (
            <Text color="textMuted" style={styles.introduction}>
              These fans can’t follow or message you, and you don’t see their posts or comments.
            </Text>
          )
        }
        skeleton={<RowsSkeleton rowCount={4} />}
        failureTitle="Couldn’t load blocked users"
        emptyState={
          <StatusMessage
            icon={ShieldCheck}
            title="You haven’t blocked anyone"
            message="To block a fan, open the menu on their profile. They won’t be notified."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.md },
});
