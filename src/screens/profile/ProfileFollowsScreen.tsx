import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FollowButton } from '../../components/profile/FollowButton';
import { UserRow } from '../../components/profile/UserRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useOpenCommunity } from '../../hooks/community/useOpenCommunity';
import { useFollowList } from '../../hooks/profile/useFollowList';
import { LIMITS } from '../../services/api/limits';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import type { FollowListKind } from '../../types/navigation/accountRoutes';
import type { Option } from '../../types/options';

const KIND_OPTIONS: Option<FollowListKind>[] = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
];

export function ProfileFollowsScreen({ navigation, route }: ScreenProps<'ProfileFollows'>) {
  const { userId, handle, kind } = route.params;
  const [searchText, setSearchText] = useState('');
  const fans = useFollowList(userId, kind, searchText);
  const openCommunity = useOpenCommunity();

  const emptyState = searchText ? (
    <StatusMessage icon={SearchX} title="No matching fans" message="Try a shorter handle." />
  ) : (
    <StatusMessage
      icon={UsersRound}
      title={kind === 'followers' ? 'No followers yet' : 'Not following anyone yet'}
      message="Fans find each other through their posts in Community."
      action={{ label: 'Open Community', variant: 'outline', onPress: openCommunity }}
    />
  );

  return (
    <Screen title={`@${handle}`}>
      <View style={styles.toolbar}>
        <SegmentedTabs
          options={KIND_OPTIONS}
          value={kind}
          onChange={value => navigation.setParams({ kind: value })}
        />
        <SearchField
          label="Search by handle"
          maxLength={LIMITS.searchQueryLength}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        key={kind}
        query={fans}
        rowGap={0}
        renderItem={({ item }) => <UserRow user={item} accessory={<FollowButton user={item} />} />}
        skeleton={<RowsSkeleton />}
        failureTitle="Couldn’t load fans"
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
