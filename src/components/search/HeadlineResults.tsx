import SearchX from 'lucide-react-native/icons/search-x';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { searchHeadlinesInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { ContentItemList } from '../content/ContentItemList';
import { StatusMessage } from '../ui/StatusMessage';

interface HeadlineResultsProps {
  query: string;
  onShowTopResults: () => void;
}

export function HeadlineResults({ query, onShowTopResults }: HeadlineResultsProps) {
  const headlines = usePagedQuery(searchHeadlinesInfiniteOptions({ query: { query } }));

  return (
    <ContentItemList
      query={headlines}
      failureTitle="Couldn’t search"
      emptyState={
        <StatusMessage
          icon={SearchX}
          title="No headlines"
          message="Try fewer words, or another spelling of the name."
          action={{ label: 'See top results', variant: 'outline', onPress: onShowTopResults }}
        />
      }
    />
  );
}
