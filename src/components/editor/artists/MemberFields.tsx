import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { FormArtistField } from '../../forms/FormArtistField';
import { FormDateField } from '../../forms/FormDateField';
import { FormTextField } from '../../forms/FormTextField';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import type { ArtistFormProps } from './artistFormValues';

interface MemberFieldsProps extends ArtistFormProps {
  index: number;
  onRemove: () => void;
}

/** One member's row, which expands into its fields. It cannot collapse while one is invalid. */
export function MemberFields({ form: { control }, index, onRemove }: MemberFieldsProps) {
  const path = `members.${index}` as const;
  const member = useWatch({ control, name: path });
  const { errors } = useFormState({ control, name: path });
  const [isExpanded, setIsExpanded] = useState(member.id === null);
  if (errors.members?.[index] && !isExpanded) setIsExpanded(true);

  return (
    <View>
      <ListRow
        label={member.name || 'New member'}
        description={[member.koreanName, member.aliases].filter(Boolean).join(' · ')}
        aria-expanded={isExpanded}
        accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.fields}>
          <FormTextField
            control={control}
            name={`${path}.name`}
            label="Stage name"
            enterKeyHint="next"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name={`${path}.koreanName`}
            label="Stage name in Hangul"
            enterKeyHint="next"
          />
          <FormTextField
            control={control}
            name={`${path}.aliases`}
            label="Full names"
            hint="Separate with commas. Each one tags the group, so leave out names that other well-known people have."
            autoCorrect={false}
          />
          <FormDateField control={control} name={`${path}.birthDate`} label="Birthday" isOptional />
          <FormArtistField
            control={control}
            name={`${path}.soloArtistId`}
            label="Solo profile"
            hint="If the member is also in the catalog as a soloist."
          />
          <Button variant="outline" icon={UserMinus} label="Remove member" onPress={onRemove} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: spacing.md, paddingTop: 0 },
});
