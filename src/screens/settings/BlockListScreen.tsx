import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { UnblockButton } from '../../components/profile/UnblockButton';
import { UserRow } from '../../components/profile/UserRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listBlockedUsersInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';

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
        skeleton={<RowsSkeleton rowCount={4} />}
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
