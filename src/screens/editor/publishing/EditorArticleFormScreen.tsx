import { RecordLoader } from '../../../components/editor/RecordLoader';
import { ArticleForm } from '../../../components/editor/articles/ArticleForm';
import { getEditorArticleOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '../../../types/navigation';

export function EditorArticleFormScreen({ route }: ScreenProps<'EditorArticleForm'>) {
  const { articleId } = route.params;

  if (!articleId) return <ArticleForm />;
  return (
    <RecordLoader
      title="Edit article"
      queryOptions={getEditorArticleOptions({ path: { id: articleId } })}
    >
      {article => <ArticleForm article={article} />}
    </RecordLoader>
  );
}
