import { useQuery } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { ArticleLayout } from '../../components/articles/ArticleLayout';
import { ArticleSkeleton } from '../../components/articles/ArticleSkeleton';
import { ArtistChips } from '../../components/catalog/ArtistChips';
import { CommentThreads } from '../../components/comments/CommentThreads';
import { EditorNote } from '../../components/content/EditorNote';
import { HashtagChips } from '../../components/content/HashtagChips';
import { EngagementBar } from '../../components/engagement/EngagementBar';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { getArticleOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { openShareSheet } from '../../stores/engagementSheetStore';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const query = useQuery(getArticleOptions({ path: { id: route.params.articleId } }));

  return (
    <Screen
      title="Featured"
      actions={
        query.data && (
          <IconButton
            icon={Share2}
            label="Share article"
            iconSize={20}
            onPress={() => openShareSheet(query.data.item)}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<ArticleSkeleton />}
        failureTitle="Couldn’t load this story"
      >
        {({ item, ...article }) => (
          <CommentThreads
            key={item.id}
            targetType="content"
            target={item}
            linkedCommentId={route.params.commentId}
            renderHeader={startComment => (
              <View style={styles.header}>
                <ArticleLayout article={article} />
                {item.editorNote && <EditorNote note={item.editorNote} />}
                <ArtistChips artistIds={item.artistIds} />
                <HashtagChips hashtags={item.hashtags} />
                <View style={styles.engagement}>
                  <EngagementBar
                    targetType="content"
                    target={item}
                    onPressComments={startComment}
                  />
                </View>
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
  // EngagementBar brings a card's side margins, which the list already has.
  engagement: { marginHorizontal: -spacing.lg },
});
