import { ContentCardsSkeleton } from '../../components/content/ContentCardsSkeleton';
import { ContentDetailCard } from '../../components/content/ContentDetailCard';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useContentItem } from '../../hooks/content/useContentItem';
import type { MediaKind } from '../../services/api/generated';
import type { ScreenProps } from '../../types/navigation';

const TITLES: Record<MediaKind, string> = {
  news: 'News',
  photo: 'Photo',
  gif: 'GIF',
  video: 'Video',
  music: 'Music',
};

export function ContentDetailScreen({ navigation, route }: ScreenProps<'ContentDetail'>) {
  const query = useContentItem(route.params.itemId);

  return (
    <Screen title={query.data ? TITLES[query.data.mediaKind] : 'Story'}>
      <QueryView query={query} skeleton={<ContentCardsSkeleton cardCount={1} />}>
        {item => (
          <ScreenScrollView>
            <ContentDetailCard item={item} onPressComments={() => navigation.navigate('SignIn')} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
