import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  createSource,
  deleteSource,
  previewSource,
  type SourceOutput,
  updateSource,
} from '../../services/api/generated';
import { zSourceType } from '../../services/api/generated/zod.gen';
import { LIMITS } from '../../services/api/limits';
import { createTextSchema } from '../../utils/textLength';
import { webUrlSchema } from '../../utils/webUrls';
import { invalidateAndNotify } from './mutationSuccess';

const sourceSchema = z.object({
  url: webUrlSchema,
  name: createTextSchema(LIMITS.nameLength, 'Enter the name that fans will see'),
  sourceType: zSourceType,
  artistId: z.string(),
  timeZone: z.string(),
  dropsUntaggedEntries: z.boolean(),
  ignoresEngagement: z.boolean(),
  isPaused: z.boolean(),
});

type SourceValues = z.infer<typeof sourceSchema>;

const NEW_SOURCE_VALUES: SourceValues = {
  url: '',
  name: '',
  sourceType: 'news',
  artistId: '',
  timeZone: 'Asia/Seoul',
  dropsUntaggedEntries: false,
  ignoresEngagement: false,
  isPaused: false,
};

export function useSourceForm(source?: SourceOutput) {
  const form = useForm({
    resolver: zodResolver(sourceSchema),
    defaultValues: source
      ? { ...source, artistId: source.artistId ?? '', isPaused: source.status === 'paused' }
      : NEW_SOURCE_VALUES,
  });

  const preview = useMutation({
    meta: { hasInlineError: true },
    async mutationFn({ url, sourceType, artistId, timeZone, dropsUntaggedEntries }: SourceValues) {
      const settings = { sourceType, artistId: artistId || null, timeZone, dropsUntaggedEntries };
      return (await previewSource({ query: { url: webUrlSchema.parse(url), ...settings } })).data;
    },
    onSuccess({ suggestedName, shouldIgnoreEngagement }) {
      if (!form.getValues('name')) form.setValue('name', suggestedName, { shouldValidate: true });
      if (!source && shouldIgnoreEngagement) form.setValue('ignoresEngagement', true);
    },
  });

  const saving = useMutation({
    meta: { hasInlineError: true },
    mutationFn(values: SourceValues) {
      const body = { ...values, artistId: values.artistId || null };
      if (source) return updateSource({ path: { id: source.id }, body });
      // With ignoresEngagement=null, the server applies the site's default.
      return createSource({ body: { ...body, ignoresEngagement: body.ignoresEngagement || null } });
    },
    onSuccess: () => invalidateAndNotify(source ? 'Source saved' : 'Source added', ['listSources']),
  });

  const deletion = useMutation({
    mutationFn: (id: string) => deleteSource({ path: { id } }),
    onSuccess: () => invalidateAndNotify('Source deleted', ['listSources']),
  });

  async function requestPreview() {
    if (await form.trigger('url')) preview.mutate(form.getValues());
  }

  return { form, preview, requestPreview, saveSource: saving.mutateAsync, deletion };
}
