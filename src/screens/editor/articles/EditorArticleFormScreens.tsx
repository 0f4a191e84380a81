import { useQuery } from '@tanstack/react-query';
import { ArticleForm } from '../../../components/articles/ArticleForm';
import { StoredRecordLoader } from '../../../components/editor/StoredRecordLoader';
import { getEditorArticleOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '../../../types/navigation';

export function EditorNewArticleScreen() {
  return <ArticleForm />;
}

export function EditorEditArticleScreen({ route }: ScreenProps<'EditorEditArticle'>) {
  // The form reads its values once, so it must not start from a cached copy.
  const query = useQuery({
    ...getEditorArticleOptions({ path: { id: route.params.articleId } }),
    gcTime: 0,
  });

  return (
    <StoredRecordLoader title="Edit article" query={query}>
      {article => <ArticleForm article={article} />}
    </StoredRecordLoader>
  );
}
