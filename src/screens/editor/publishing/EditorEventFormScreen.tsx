import { useController, useWatch } from 'react-hook-form';
import { DeleteRecordButton } from '../../../components/editor/DeleteRecordButton';
import { RecordLoader } from '../../../components/editor/RecordLoader';
import { EVENT_KIND_OPTIONS } from '../../../components/events/EventMarker';
import { DateTimeFrame, TimeInput } from '../../../components/forms/DateTimeInputs';
import { Field } from '../../../components/forms/Field';
import { FormArtistField } from '../../../components/forms/FormArtistField';
import { FormChoiceField } from '../../../components/forms/FormChoiceField';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListGroup } from '../../../components/ui/ListGroup';
import { useEventForm } from '../../../hooks/editor/useEventForm';
import type { EventOutput } from '../../../services/api/generated';
import { getEditorEventOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import { LIMITS } from '../../../services/api/limits';
import type { ScreenProps } from '../../../types/navigation';
import { formatDateTime } from '../../../utils/dates';
import { convertFromKst } from '../../../utils/koreanTime';

export function EditorEventFormScreen({ route }: ScreenProps<'EditorEventForm'>) {
  const { eventId } = route.params;

  if (!eventId) return <EventForm />;
  return (
    <RecordLoader
      title="Edit event"
      queryOptions={getEditorEventOptions({ path: { id: eventId } })}
    >
      {event => <EventForm event={event} />}
    </RecordLoader>
  );
}

function EventForm({ event }: { event?: EventOutput }) {
  const { form, saveEvent, deletion } = useEventForm(event);
  const { control } = form;
  const [date, isAllDay] = useWatch({ control, name: ['date', 'isAllDay'] });
  const { value: time, onChange: setTime } = useController({ control, name: 'time' }).field;

  return (
    <FormScreen
      title={event ? 'Edit event' : 'New event'}
      form={form}
      onSubmit={saveEvent}
      shouldClose={deletion.isSuccess}
    >
      <FormArtistField control={control} name="artistId" label="Artist" />
      <FormChoiceField control={control} name="kind" label="Kind" options={EVENT_KIND_OPTIONS} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maximumLength={LIMITS.titleLength}
      />
      <FormDateField control={control} name="date" label="Date in Korea" />
      <ListGroup>
        <FormSwitchRow
          control={control}
          name="isAllDay"
          label="All day"
          hint="Keeps its date in every time zone"
        />
      </ListGroup>
      {!isAllDay && (
        <Field
          label="Time (KST)"
          hint={`${formatDateTime(convertFromKst({ date, time }))} your time`}
        >
          <DateTimeFrame>
            <TimeInput label="Time (KST)" value={time} onChange={setTime} />
          </DateTimeFrame>
        </Field>
      )}
      {event && (
        <DeleteRecordButton
          recordName="event"
          confirmationMessage="It leaves the calendar, along with fans’ reminders for it."
          isDeleting={deletion.isPending}
          onDelete={() => deletion.mutate(event.id)}
        />
      )}
    </FormScreen>
  );
}
