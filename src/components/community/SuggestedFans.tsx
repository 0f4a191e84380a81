import { useQuery } from '@tanstack/react-query';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet } from 'react-native';
import { listSuggestedFansOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { ALL_TAB, selectCommunityTab } from '../../stores/communityTabStore';
import { spacing } from '../../theme';
import { FollowButton } from '../profile/FollowButton';
import { UserRow } from '../profile/UserRow';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { SectionTitle } from '../ui/SectionTitle';
import { RowsSkeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';

/** The empty state of Following. It stays while the fan follows several suggestions. */
export function SuggestedFans({ onShowPosts }: { onShowPosts: () => void }) {
  const query = useQuery({ ...listSuggestedFansOptions(), select: page => page.items });
  const hasFollowedFan = query.data?.some(fan => fan.isFollowing);

  return (
    <>
      <StatusMessage
        icon={UsersRound}
        title="Find your people"
        message="Posts from the fans you follow gather here."
        action={
          hasFollowedFan
            ? { label: 'Show their posts', onPress: onShowPosts }
            : { label: 'Browse all posts', onPress: () => selectCommunityTab(ALL_TAB) }
        }
      />
      <QueryView
        query={query}
        skeleton={<RowsSkeleton rowCount={4} />}
        failureTitle="Couldn’t load suggestions"
      >
        {fans =>
          fans.length > 0 && (
            <>
              <SectionTitle title="Suggested fans" />
              <Card style={styles.card}>
                {fans.map(fan => (
                  <UserRow key={fan.id} user={fan} accessory={<FollowButton user={fan} />} />
                ))}
              </Card>
            </>
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, paddingVertical: spacing.sm },
});
