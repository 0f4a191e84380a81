import { useMutation } from '@tanstack/react-query';
import type { ArticleInput, ArticleStatus } from '../../services/api/generated';
import {
  createArticleMutation,
  deleteArticleMutation,
  updateArticleMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { showToast } from '../../services/toasts';

const SAVED_MESSAGES: Record<ArticleStatus, string> = {
  draft: 'Draft saved',
  scheduled: 'Article scheduled',
  published: 'Article published',
};

async function finishChange(message: string): Promise<void> {
  invalidateOperations(
    'listArticles',
    'getArticle',
    'getFeed',
    'listTrendingItems',
    'listHashtagItems',
  );
  await invalidateOperations('listEditorArticles');
  showToast(message);
}

/** articleId is undefined for a new article. */
export function useArticleMutations(articleId?: string) {
  const saveOptions = {
    meta: { hasInlineError: true },
    onSuccess: ({ status }: { status: ArticleStatus }) => finishChange(SAVED_MESSAGES[status]),
  };
  const creation = useMutation({ ...createArticleMutation(), ...saveOptions });
  const update = useMutation({ ...updateArticleMutation(), ...saveOptions });
  const deletion = useMutation({
    ...deleteArticleMutation(),
    onSuccess: () => finishChange('Article deleted'),
  });

  return {
    saveArticle: (body: ArticleInput) =>
      articleId
        ? update.mutateAsync({ path: { id: articleId }, body })
        : creation.mutateAsync({ body }),
    deleteArticle: (id: string) => deletion.mutate({ path: { id } }),
    isDeleted: deletion.isSuccess,
  };
}
