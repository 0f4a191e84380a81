import { DeleteRecordButton } from '../../../components/editor/DeleteRecordButton';
import { EditorRecordCard } from '../../../components/editor/EditorRecordCard';
import { FormScreen } from '../../../components/forms/FormScreen';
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
  const { form, saveNote, deleteNote, isDeleted } = useTrendingNoteForm(item);

  return (
    <FormScreen title="Trending note" form={form} onSubmit={saveNote} shouldClose={isDeleted}>
      <EditorRecordCard
        title={item.title}
        imageUrl={item.thumbUrl}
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
      {item.editorNote && <DeleteRecordButton noun="note" onDelete={deleteNote} />}
    </FormScreen>
  );
}

export function EditorTrendingNoteFormScreen({ route }: ScreenProps<'EditorTrendingNoteForm'>) {
  const query = useContentItem(route.params.itemId);

  return (
    <QueryScreen title="Trending note" query={query}>
      {item => <TrendingNoteForm item={item} />}
    </QueryScreen>
  );
}
