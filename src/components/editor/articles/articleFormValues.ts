import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';
import type { ArticleInput, EditorArticleOutput } from '../../../services/api/generated';
import { zArticleStatus } from '../../../services/api/generated/zod.gen';
import { LIMITS } from '../../../services/api/limits';
import { buildImageFieldValue, getImageKey, imageFieldSchema } from '../../../utils/imageField';
import { createTextSchema } from '../../../utils/textLength';

export const articleFormSchema = z
  .object({
    cover: imageFieldSchema,
    title: createTextSchema(LIMITS.titleLength, 'Write a title'),
    summary: createTextSchema(LIMITS.noteLength),
    body: createTextSchema(LIMITS.articleLength),
    artistIds: z.array(z.string()),
    status: zArticleStatus,
    publishedAt: z.string(),
  })
  .refine(({ status, cover }) => status === 'draft' || cover !== null, {
    path: ['cover'],
    error: 'Add a cover before you publish',
  })
  .refine(({ status, body }) => status === 'draft' || body !== '', {
    path: ['body'],
    error: 'Write the story before you publish',
  })
  .refine(({ status, publishedAt }) => status !== 'scheduled' || isFuture(publishedAt), {
    path: ['publishedAt'],
    error: 'Choose a time that is still to come',
  });

export type ArticleFormValues = z.infer<typeof articleFormSchema>;

export function getArticleFormValues(article?: EditorArticleOutput): ArticleFormValues {
  return {
    cover: buildImageFieldValue(article?.coverUrl),
    title: article?.title ?? '',
    summary: article?.summary ?? '',
    body: article?.body ?? '',
    artistIds: article?.artistIds ?? [],
    status: article?.status ?? 'draft',
    publishedAt: article?.publishedAt ?? startOfHour(addDays(new Date(), 1)).toISOString(),
  };
}

export function buildArticleInput({ cover, ...fields }: ArticleFormValues): ArticleInput {
  // An omitted key keeps the stored cover.
  return { ...fields, coverKey: getImageKey(cover) };
}
