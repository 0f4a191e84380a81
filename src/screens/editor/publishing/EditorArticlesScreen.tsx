import Feather from 'lucide-react-native/icons/feather';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { EditorRecordCard } from '../../../components/editor/EditorRecordCard';
import { RecordThumbnail } from '../../../components/editor/RecordThumbnail';
import { formatRecordTime } from '../../../components/editor/recordDates';
import type { StatusTagProps } from '../../../components/ui/StatusTag';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { ArticleStatus } from '../../../services/api/generated';
import { listEditorArticlesInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '../../../types/navigation';

const STATUS_TAGS: Record<ArticleStatus, StatusTagProps> = {
  draft: { label: 'Draft' },
  scheduled: { label: 'Scheduled', color: 'link' },
  published: { label: 'Published', color: 'success' },
};

export function EditorArticlesScreen({ navigation }: ScreenProps<'EditorArticles'>) {
  const articles = usePagedQuery(listEditorArticlesInfiniteOptions());

  return (
    <EditorListScreen
      title="Articles"
      query={articles}
      creation={{
        label: 'New article',
        onPress: () => navigation.navigate('EditorArticleForm', {}),
      }}
      emptyState={{
        icon: Feather,
        title: 'No articles yet',
        message: 'Write the first one. Published articles lead the Featured tab.',
      }}
      renderItem={({ item }) => (
        <EditorRecordCard
          title={item.title}
          thumbnail={<RecordThumbnail url={item.coverUrl} icon={Feather} />}
          status={STATUS_TAGS[item.status]}
          detail={formatRecordTime(item.publishedAt ?? item.updatedAt)}
          onPress={() => navigation.navigate('EditorArticleForm', { articleId: item.id })}
        />
      )}
    />
  );
}
