import { StyleSheet, View } from 'react-native';
import { CommentThreads } from '../../components/comments/CommentThreads';
import { CommentsSkeleton } from '../../components/comments/CommentsSkeleton';
import { ContentCardsSkeleton } from '../../components/content/ContentCardsSkeleton';
import { ContentDetailCard } from '../../components/content/ContentDetailCard';
import { ContentItemMenu } from '../../components/content/ContentItemMenu';
import { StoryCoverage } from '../../components/content/StoryCoverage';
import { MEDIA_KIND_LABELS } from '../../components/content/mediaKindLabels';
import { EditorItemMenu } from '../../components/editor/sources/EditorItemMenu';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useContentItem } from '../../hooks/content/useContentItem';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function ContentDetailScreen({ route }: ScreenProps<'ContentDetail'>) {
  const { itemId, commentId } = route.params;
  const query = useContentItem(itemId);

  return (
    <Screen
      title={query.data ? MEDIA_KIND_LABELS[query.data.mediaKind] : 'Story'}
      actions={
        query.data && (
          <>
            <EditorItemMenu item={query.data} />
            <ContentItemMenu item={query.data} />
          </>
        )
      }
    >
      <QueryView
        query={query}
        skeleton={
          <View style={styles.header}>
            <ContentCardsSkeleton cardCount={1} />
            <CommentsSkeleton />
          </View>
        }
        failureTitle="Couldn’t load this story"
      >
        {item => (
          <CommentThreads
            key={item.id}
            targetType="content"
            target={item}
            linkedCommentId={commentId}
            renderHeader={startComment => (
              <View style={styles.header}>
                <ContentDetailCard item={item} onPressComments={startComment} />
                <StoryCoverage item={item} />
              </View>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
});
