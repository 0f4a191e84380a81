import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createLink, previewLink } from '../../services/api/generated';
import { zMediaKind, zSourceType } from '../../services/api/generated/zod.gen';
import { LIMITS } from '../../services/api/limits';
import { invalidateOperations } from '../../services/api/queryCache';
import { showToast } from '../../services/toasts';
import { buildImageFieldValue, imageFieldSchema } from '../../utils/imageField';
import { createTextSchema } from '../../utils/textLength';
import { webUrlSchema } from '../../utils/webUrls';

const linkSchema = z.object({
  url: webUrlSchema,
  // The input is multiline, so pasted text keeps its line breaks.
  title: createTextSchema(LIMITS.titleLength, 'Enter a headline').overwrite(text =>
    text.replace(/\s+/g, ' '),
  ),
  summary: createTextSchema(LIMITS.noteLength),
  image: imageFieldSchema,
  artistIds: z.array(z.string()),
  mediaKind: zMediaKind,
  sourceName: createTextSchema(LIMITS.nameLength, 'Enter who published it'),
  sourceType: zSourceType,
});

type LinkValues = z.infer<typeof linkSchema>;

const NEW_LINK_VALUES: LinkValues = {
  url: '',
  title: '',
  summary: '',
  image: null,
  artistIds: [],
  mediaKind: 'news',
  sourceName: '',
  sourceType: 'news',
};

export function useLinkForm() {
  const form = useForm({ resolver: zodResolver(linkSchema), defaultValues: NEW_LINK_VALUES });

  const preview = useMutation({
    meta: { hasInlineError: true },
    mutationFn: (url: string) => previewLink({ query: { url } }),
    onSuccess({ data: { thumbUrl, ...fields } }) {
      const image = buildImageFieldValue(thumbUrl);
      form.reset({ ...fields, image }, { keepDefaultValues: true });
    },
  });

  const creation = useMutation({
    meta: { hasInlineError: true },
    mutationFn: ({ image, ...fields }: LinkValues) =>
      createLink({ body: { ...fields, imageKey: image?.key, thumbUrl: image?.url } }),
    onSuccess() {
      showToast('Link added to the feed');
      void invalidateOperations('getFeed');
    },
  });

  async function requestPreview() {
    if (await form.trigger('url')) preview.mutate(webUrlSchema.parse(form.getValues('url')));
  }

  return { form, preview, requestPreview, saveLink: creation.mutateAsync };
}
