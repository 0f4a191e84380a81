import { useMutation } from '@tanstack/react-query';
import type { ArticleInput, ArticleStatus } from '../../services/api/generated';
import {
  createArticleMutation,
  deleteArticleMutation,
  updateArticleMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { invalidateAndNotify } from './mutationSuccess';

const SAVED_MESSAGES: Record<ArticleStatus, string> = {
  draft: 'Draft saved',
  scheduled: 'Article scheduled',
  published: 'Article published',
};

function handleArticleChange(message: string) {
  // Not awaited: the feed refetches every loaded page in turn.
  void invalidateOperations('getFeed', 'listTrendingItems', 'listHashtagItems', 'getArticle');
  return invalidateAndNotify(message, ['listEditorArticles', 'listArticles']);
}

/** articleId is undefined for a new article. */
export function useArticleMutations(articleId?: string) {
  const saveOptions = {
    meta: { hasInlineError: true },
    onSuccess: ({ status }: { status: ArticleStatus }) =>
      handleArticleChange(SAVED_MESSAGES[status]),
  };
  const creation = useMutation({ ...createArticleMutation(), ...saveOptions });
  const update = useMutation({ ...updateArticleMutation(), ...saveOptions });
  const deletion = useMutation({
    ...deleteArticleMutation(),
    onSuccess: () => handleArticleChange('Article deleted'),
  });

  return {
    saveArticle: (body: ArticleInput) =>
      articleId
        ? update.mutateAsync({ path: { id: articleId }, body })
        : creation.mutateAsync({ body }),
    deletion,
  };
}
