import { useMutation } from '@tanstack/react-query';
import type { ArticleInput, ArticleStatus } from '../../services/api/generated';
import {
  createArticleMutation,
  deleteArticleMutation,
  updateArticleMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { finishChange } from './finishChange';

const SAVED_MESSAGES: Record<ArticleStatus, string> = {
  draft: 'Draft saved',
  scheduled: 'Article scheduled',
  published: 'Article published',
};

function finishArticleChange(message: string) {
  // Not awaited: the feed refetches every loaded page in turn.
  void invalidateOperations('getFeed', 'listTrendingItems', 'listHashtagItems', 'getArticle');
  return finishChange(message, ['listEditorArticles', 'listArticles']);
}

/** articleId is undefined for a new article. */
export function useArticleMutations(articleId?: string) {
  const saveOptions = {
    meta: { hasInlineError: true },
    onSuccess: ({ status }: { status: ArticleStatus }) =>
      finishArticleChange(SAVED_MESSAGES[status]),
  };
  const creation = useMutation({ ...createArticleMutation(), ...saveOptions });
  const update = useMutation({ ...updateArticleMutation(), ...saveOptions });
  const deletion = useMutation({
    ...deleteArticleMutation(),
    onSuccess: () => finishArticleChange('Article deleted'),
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
