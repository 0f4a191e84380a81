import Flag from 'lucide-react-native/icons/flag';
import { CommentThreads } from '../../components/comments/CommentThreads';
import { ContentCardsSkeleton } from '../../components/content/ContentCardsSkeleton';
import { ContentDetailCard } from '../../components/content/ContentDetailCard';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useContentItem } from '../../hooks/content/useContentItem';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { MediaKind } from '../../services/api/generated';
import { openReportSheet } from '../../stores/engagementSheetStore';
import type { ScreenProps } from '../../types/navigation';

const TITLES: Record<MediaKind, string> = {
  news: 'News',
  photo: 'Photo',
  gif: 'GIF',
  video: 'Video',
  music: 'Music',
};

export function ContentDetailScreen({ route }: ScreenProps<'ContentDetail'>) {
  const { itemId, commentId } = route.params;
  const query = useContentItem(itemId);
  const guardWrite = useWriteGuard();

  return (
    <Screen
      title={query.data ? TITLES[query.data.mediaKind] : 'Story'}
      actions={
        query.data && (
          <IconButton
            icon={Flag}
            label="Report"
            iconSize={20}
            {...guardWrite(() => openReportSheet({ targetType: 'content', targetId: itemId }))}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<ContentCardsSkeleton cardCount={1} />}>
        {item => (
          <CommentThreads
            key={item.id}
            targetType="content"
            target={item}
            linkedCommentId={commentId}
            renderHeader={startComment => (
              <ContentDetailCard item={item} onPressComments={startComment} />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
