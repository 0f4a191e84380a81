import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listHashtagItemsInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { ContentItemList } from '../content/ContentItemList';
import { StatusMessage } from '../ui/StatusMessage';

export function HashtagItemList({ hashtag }: { hashtag: string }) {
  const navigation = useNavigation();
  const items = usePagedQuery(listHashtagItemsInfiniteOptions({ path: { hashtag } }));

  return (
    <ContentItemList
      query={items}
      failureTitle="Couldn’t load stories"
      emptyState={
        <StatusMessage
          icon={Hash}
          title="Nothing here yet"
          message={`No news, photos or videos have #${hashtag}. Try Fan posts or Search.`}
          action={{
            label: 'Search',
            onPress: () => navigation.navigate('Search', { initialText: hashtag }),
          }}
        />
      }
    />
  );
}
