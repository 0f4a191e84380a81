import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { ContentItemOutput, TrendingNoteInput } from '../../services/api/generated';
import {
  deleteTrendingNoteMutation,
  saveTrendingNoteMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { LIMITS } from '../../services/api/limits';
import { matchEntity, updateCachedEntity } from '../../services/api/queryCache';
import { createTextSchema } from '../../utils/textLength';
import { invalidateAndNotify } from './mutationSuccess';

const trendingNoteSchema = z.object({
  note: createTextSchema(LIMITS.noteLength, 'Write the note'),
});

async function storeEditorNote(itemId: string, editorNote: string | null): Promise<void> {
  const isItem = matchEntity<ContentItemOutput>(itemId, 'editorNote');
  updateCachedEntity(isItem, item => ({ ...item, editorNote }));
  await invalidateAndNotify(editorNote ? 'Note saved' : 'Note deleted', ['listTrendingNotes']);
}

export function useTrendingNoteForm({ id, editorNote }: ContentItemOutput) {
  const form = useForm({
    resolver: zodResolver(trendingNoteSchema),
    defaultValues: { note: editorNote ?? '' },
  });
  const saving = useMutation({
    ...saveTrendingNoteMutation(),
    meta: { hasInlineError: true },
    onSuccess: item => storeEditorNote(id, item.editorNote),
  });
  const deletion = useMutation({
    ...deleteTrendingNoteMutation(),
    onSuccess: () => storeEditorNote(id, null),
  });

  return {
    form,
    saveNote: (body: TrendingNoteInput) => saving.mutateAsync({ path: { id }, body }),
    deletion,
  };
}
