import { DeleteRecordButton } from '../../../components/editor/DeleteRecordButton';
import { EditorRecordCard } from '../../../components/editor/EditorRecordCard';
import { RecordThumbnail } from '../../../components/editor/RecordThumbnail';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormSkeleton } from '../../../components/forms/FormSkeleton';
import { FormTextField } from '../../../components/forms/FormTextField';
import { QueryScreen } from '../../../components/ui/QueryScreen';
import { useContentItem } from '../../../hooks/content/useContentItem';
import { useOpenContentItem } from '../../../hooks/content/useOpenContentItem';
import { useTrendingNoteForm } from '../../../hooks/editor/useTrendingNoteForm';
import type { ContentItemOutput } from '../../../services/api/generated';
import { LIMITS } from '../../../services/api/limits';
import type { ScreenProps } from '../../../types/navigation';
import { formatAge } from '../../../utils/dates';

function TrendingNoteForm({ item }: { item: ContentItemOutput }) {
  const openContentItem = useOpenContentItem();
  const { form, saveNote, deletion } = useTrendingNoteForm(item);

  return (
    <FormScreen
      title="Trending note"
      form={form}
      onSubmit={saveNote}
      shouldClose={deletion.isSuccess}
    >
      <EditorRecordCard
        title={item.title}
        thumbnail={<RecordThumbnail url={item.thumbUrl} />}
        detail={`${item.sourceName} · ${formatAge(item.publishedAt)}`}
        onPress={() => openContentItem(item)}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Editor’s note"
        hint="Fans see it on Trending and on the item’s own page."
        maximumLength={LIMITS.noteLength}
        multiline
      />
      {item.editorNote && (
        <DeleteRecordButton
          recordName="note"
          isDeleting={deletion.isPending}
          onDelete={() => deletion.mutate({ path: { id: item.id } })}
        />
      )}
    </FormScreen>
  );
}

export function EditorTrendingNoteFormScreen({ route }: ScreenProps<'EditorTrendingNoteForm'>) {
  const query = useContentItem(route.params.itemId);

  return (
    <QueryScreen title="Trending note" query={query} skeleton={<FormSkeleton />}>
      {item => <TrendingNoteForm item={item} />}
    </QueryScreen>
  );
}
