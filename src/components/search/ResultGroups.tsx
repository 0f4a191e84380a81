import { useNavigation } from '@react-navigation/native';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';
import { hasMatches } from '../../hooks/search/useSearchResults';
import type { SearchResults } from '../../services/api/generated';
import { spacing } from '../../theme';
import { extractHashtags } from '../../utils/hashtags';
import { HashtagChips } from '../content/HashtagChips';
import { HeadlineRow } from '../content/HeadlineRow';
import { FollowButton } from '../profile/FollowButton';
import { UserRow } from '../profile/UserRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StatusMessage } from '../ui/StatusMessage';
import { ArtistMatches } from './ArtistMatches';
import { SearchSection } from './SearchSection';

interface ResultGroupsProps {
  query: string;
  results: SearchResults;
  onShowAllHeadlines: () => void;
}

/** The server suggests only recent items' hashtags, so a typed '#tag' is offered in any case. */
function listHashtags(query: string, results: SearchResults): string[] {
  return [...new Set([...results.hashtags.map(match => match.hashtag), ...extractHashtags(query)])];
}

export function ResultGroups({ query, results, onShowAllHeadlines }: ResultGroupsProps) {
  const navigation = useNavigation();
  const { artists, items, fans, hasMoreItems } = results;
  const hashtags = listHashtags(query, results);
  const artistRequest = {
    label: 'Request an artist',
    icon: MicVocal,
    onPress: () =>
      navigation.navigate('Feedback', { initialText: `Please add this artist: ${query}` }),
  };

  if (!hasMatches(results) && hashtags.length === 0) {
    return (
      <StatusMessage
        icon={SearchX}
        title="No results"
        message={`Nothing matches “${query}”. Check the spelling, or tell us who we’re missing.`}
        action={artistRequest}
      />
    );
  }
  return (
    <>
      <ArtistMatches artists={artists} />
      {hashtags.length > 0 && (
        <SearchSection title="Hashtags">
          <HashtagChips hashtags={hashtags} />
        </SearchSection>
      )}
      {items.length > 0 && (
        <SearchSection
          title="Headlines"
          action={hasMoreItems ? { label: 'See all', onPress: onShowAllHeadlines } : undefined}
        >
          <ListGroup>
            {items.map(item => (
              <HeadlineRow key={item.id} item={item} />
            ))}
          </ListGroup>
        </SearchSection>
      )}
      {fans.length > 0 && (
        <SearchSection title="Fans">
          <ListGroup>
            {fans.map(fan => (
              <UserRow
                key={fan.id}
                user={fan}
                accessory={<FollowButton user={fan} />}
                style={styles.fan}
              />
            ))}
          </ListGroup>
        </SearchSection>
      )}
      <ListGroup>
        <ListRow {...artistRequest} description="Can’t find who you’re looking for?" />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  fan: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
});
