import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFollowList } from '../../hooks/profile/useFollowList';
import type { FanSummary } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { PagedList } from '../ui/PagedList';
import { SearchField } from '../ui/SearchField';
import { RowsSkeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';

interface FollowedFanListProps {
  header?: ReactNode;
  renderFan: (fan: FanSummary) => ReactElement;
}

/** A searchable list of the fans whom the user may message. */
export function FollowedFanList({ header, renderFan }: FollowedFanListProps) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const fans = useFollowList(useCurrentUserId() ?? '', 'following', searchText);
  const isSearching = searchText.trim() !== '';
  const followsNobody = fans.status === 'loaded' && fans.items.length === 0 && !isSearching;

  const emptyState = isSearching ? (
    <StatusMessage icon={SearchX} title="No match" message="No fan you follow has that handle." />
  ) : (
    <StatusMessage
      icon={UserRoundPlus}
      title="Follow a fan first"
      message="You can message the fans you follow."
      action={{ label: 'Find fans', onPress: () => navigation.navigate('Search') }}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search fans you follow"
          placeholder="Search fans"
          maxLength={LIMITS.searchQueryLength}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={fans}
        header={!followsNobody && header}
        renderItem={({ item }) => renderFan(item)}
        rowGap={0}
        skeleton={<RowsSkeleton />}
        emptyState={emptyState}
        failureTitle="Couldn’t load fans"
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
