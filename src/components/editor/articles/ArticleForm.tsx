import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useArticleMutations } from '../../../hooks/editor/useArticleMutations';
import type { ArticleStatus, EditorArticleOutput } from '../../../services/api/generated';
import { LIMITS } from '../../../services/api/limits';
import type { Option } from '../../../types/options';
import { ArticleLayout } from '../../articles/ArticleLayout';
import { FormArtistListField } from '../../forms/FormArtistField';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormError } from '../../forms/FormError';
import { FormImageField } from '../../forms/FormImageField';
import { FormKstField } from '../../forms/FormKstField';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { SegmentedTabs } from '../../ui/SegmentedTabs';
import { DeleteRecordButton } from '../DeleteRecordButton';
import {
  articleFormSchema,
  type ArticleFormValues,
  buildArticleInput,
  getArticleFormValues,
} from './articleFormValues';

type Mode = 'write' | 'preview';

const MODES: Option<Mode>[] = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
];

const STATUS_OPTIONS: Option<ArticleStatus>[] = [
  { value: 'draft', label: 'Draft' },
  { value: 'scheduled', label: 'Scheduled' },
  { value: 'published', label: 'Published' },
];

function ArticleFields({ control }: { control: Control<ArticleFormValues> }) {
  const status = useWatch({ control, name: 'status' });

  return (
    <>
      <FormChoiceField control={control} name="status" label="Status" options={STATUS_OPTIONS} />
      {status === 'scheduled' && (
        <FormKstField control={control} name="publishedAt" label="Publication" />
      )}
      <FormImageField control={control} name="cover" label="Cover" />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maximumLength={LIMITS.titleLength}
        enterKeyHint="next"
      />
      <FormTextField
        control={control}
        name="summary"
        label="Introduction"
        hint="A sentence under the title, also shown in lists."
        maximumLength={LIMITS.noteLength}
        multiline
        minimumLineCount={3}
      />
      <FormArtistListField
        control={control}
        name="artistIds"
        label="Artists"
        hint="Once published, it appears in these artists’ feeds."
        maximumCount={LIMITS.postArtistCount}
      />
      <FormTextField
        control={control}
        name="body"
        label="Story"
        hint="Markdown: ## Heading, **bold**, *italic*, > quote, - list, [link](https://…), ![caption](https://…)."
        maximumLength={LIMITS.articleLength}
        multiline
        minimumLineCount={14}
      />
    </>
  );
}

function ArticlePreview({ form }: { form: UseFormReturn<ArticleFormValues> }) {
  const { errors } = useFormState({ control: form.control });
  const { cover, title, ...fields } = form.getValues();
  const hasFieldError = Object.keys(errors).some(name => name !== 'root');

  return (
    <>
      {hasFieldError && <FormError message="Something needs fixing on the Write tab." />}
      <ArticleLayout
        article={{
          title: title || 'Untitled',
          summary: fields.summary,
          body: fields.body,
          coverUrl: cover?.url,
        }}
      />
    </>
  );
}

export function ArticleForm({ article }: { article?: EditorArticleOutput }) {
  const [mode, setMode] = useState<Mode>('write');
  const { saveArticle, deletion } = useArticleMutations(article?.id);
  const form = useForm({
    resolver: zodResolver(articleFormSchema),
    defaultValues: getArticleFormValues(article),
  });

  return (
    <FormScreen
      title={article ? 'Edit article' : 'New article'}
      form={form}
      onSubmit={values => saveArticle(buildArticleInput(values))}
      shouldClose={deletion.isSuccess}
    >
      <SegmentedTabs options={MODES} value={mode} onChange={setMode} />
      {mode === 'write' ? <ArticleFields control={form.control} /> : <ArticlePreview form={form} />}
      {mode === 'write' && article && (
        <DeleteRecordButton
          recordName="article"
          confirmationMessage="Its likes and comments go with it. To keep them, make it a draft instead."
          isDeleting={deletion.isPending}
          onDelete={() => deletion.mutate({ path: { id: article.id } })}
        />
      )}
    </FormScreen>
  );
}
