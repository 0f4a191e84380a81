import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfHour } from 'date-fns/startOfHour';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  type AnnouncementInput,
  type AnnouncementOutput,
  createAnnouncement,
  deleteAnnouncement,
  updateAnnouncement,
} from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import { createTextSchema } from '../../utils/textLength';
import { futureTimestampSchema } from './dateSchemas';
import { invalidateAndNotify } from './mutationSuccess';

const schema = z.object({
  artistId: z.string().min(1, 'Choose an artist'),
  text: createTextSchema(LIMITS.noteLength, 'Write the announcement'),
  pinnedUntil: futureTimestampSchema,
});

function handleAnnouncementChange(message: string) {
  return invalidateAndNotify(message, ['listEditorAnnouncements', 'listPinnedAnnouncements']);
}

/** Edits announcement, or creates one when it is undefined. */
export function useAnnouncementForm(announcement: AnnouncementOutput | undefined) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: announcement ?? {
      artistId: '',
      text: '',
      pinnedUntil: startOfHour(addWeeks(new Date(), 1)).toISOString(),
    },
  });
  const saving = useMutation({
    mutationFn: (body: AnnouncementInput) =>
      announcement
        ? updateAnnouncement({ path: { id: announcement.id }, body })
        : createAnnouncement({ body }),
    onSuccess: () =>
      handleAnnouncementChange(announcement ? 'Announcement saved' : 'Announcement pinned'),
    meta: { hasInlineError: true },
  });
  const deletion = useMutation({
    mutationFn: (id: string) => deleteAnnouncement({ path: { id } }),
    onSuccess: () => handleAnnouncementChange('Announcement deleted'),
  });

  return { form, saveAnnouncement: saving.mutateAsync, deletion };
}
