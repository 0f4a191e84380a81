import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';
import { futureTimestampSchema } from '../../../hooks/editor/dateSchemas';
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
  .superRefine(({ status, publishedAt }, context) => {
    const message = futureTimestampSchema.safeParse(publishedAt).error?.issues[0]?.message;
    if (status === 'scheduled' && message) {
      context.addIssue({ code: 'custom', path: ['publishedAt'], message });
    }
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
  return {
    ...fields,
    // An omitted key keeps the stored cover.
    coverKey: getImageKey(cover),
    publishedAt: fields.status === 'scheduled' ? fields.publishedAt : null,
  };
}
