import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { Field } from '../forms/Field';
import { CheckMark } from '../ui/CheckMark';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Confirms the minimum age and the community rules. */
export function ConsentField<Values extends FieldValues, Output>(
  binding: UseControllerProps<Values, FieldPathByValue<Values, boolean>, Output>,
) {
  const navigation = useNavigation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController(binding);

  return (
    <Field label="Before you join" error={error?.message} focusRef={ref}>
      <ListGroup>
        <ListRow
          role="checkbox"
          aria-checked={value}
          label="I’m 13 or older, and I agree to the community rules"
          leading={<CheckMark isChecked={value} />}
          accessory={null}
          onPress={() => onChange(!value)}
        />
        <ListRow
          label="Read the community rules"
          leading={<Icon icon={ScrollText} size={24} color="link" strokeWidth={1.75} />}
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </ListGroup>
    </Field>
  );
}
