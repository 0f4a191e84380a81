import UserPlus from 'lucide-react-native/icons/user-plus';
import { useFieldArray } from 'react-hook-form';
import { LIMITS } from '../../../services/api/limits';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { MemberFields } from './MemberFields';
import { type ArtistFormProps, buildMemberValues } from './artistFormValues';

export function MemberListFields({ form }: ArtistFormProps) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'members' });

  return (
    <ListGroup title="Members">
      {fields.map((field, index) => (
        <MemberFields key={field.id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < LIMITS.artistMemberCount && (
        <ListRow
          icon={UserPlus}
          label="Add member"
          accessory={null}
          onPress={() => append(buildMemberValues())}
        />
      )}
    </ListGroup>
  );
}
