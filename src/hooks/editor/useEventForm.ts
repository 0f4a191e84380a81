import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  createEvent,
  deleteEvent,
  type EventOutput,
  updateEvent,
} from '../../services/api/generated';
import { zEventKind } from '../../services/api/generated/zod.gen';
import { LIMITS } from '../../services/api/limits';
import { convertToKst } from '../../utils/koreanTime';
import { createTextSchema } from '../../utils/textLength';
import { dateSchema } from './dateSchemas';
import { invalidateAndNotify } from './mutationSuccess';

const DEFAULT_EVENT_TIME = '18:00';

const schema = z.object({
  artistId: z.string().min(1, 'Choose an artist'),
  kind: zEventKind,
  title: createTextSchema(LIMITS.titleLength, 'Give the event a title'),
  date: dateSchema,
  isAllDay: z.boolean(),
  time: z.string(),
});

type EventValues = z.infer<typeof schema>;

function getDefaultValues(event: EventOutput | undefined): EventValues {
  return {
    artistId: event?.artistId ?? '',
    kind: event?.kind ?? 'comeback',
    title: event?.title ?? '',
    date: event?.date ?? convertToKst(new Date().toISOString()).date,
    isAllDay: event?.startsAt === null,
    time: event?.startsAt ? convertToKst(event.startsAt).time : DEFAULT_EVENT_TIME,
  };
}

function handleEventChange(message: string) {
  return invalidateAndNotify(message, ['listEditorEvents', 'listEvents', 'findEvents']);
}

/** Edits event, or creates one when it is undefined. */
export function useEventForm(event: EventOutput | undefined) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: getDefaultValues(event) });
  const saving = useMutation({
    mutationFn: ({ isAllDay, time, ...fields }: EventValues) => {
      const body = { ...fields, time: isAllDay ? null : `${time}:00` };
      return event ? updateEvent({ path: { id: event.id }, body }) : createEvent({ body });
    },
    onSuccess: () => handleEventChange(event ? 'Event saved' : 'Event added'),
    meta: { hasInlineError: true },
  });
  const deletion = useMutation({
    mutationFn: (id: string) => deleteEvent({ path: { id } }),
    onSuccess: () => handleEventChange('Event deleted'),
  });

  return { form, saveEvent: saving.mutateAsync, deletion };
}
