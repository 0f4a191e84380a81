import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type Control, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { type AlbumValues, EMPTY_TRACK } from '../../../hooks/editor/useAlbumForm';
import { spacing } from '../../../theme';
import { FormTextField } from '../../forms/FormTextField';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

export function TrackListField({ control }: { control: Control<AlbumValues> }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'tracks' });

  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <View style={styles.title}>
            <FormTextField
              control={control}
              name={`tracks.${index}.title`}
              label={`Track ${index + 1}`}
            />
          </View>
          <View style={styles.duration}>
            <FormTextField
              control={control}
              name={`tracks.${index}.duration`}
              label="Length"
              aria-label={`Length of track ${index + 1}`}
              placeholder="m:ss"
              keyboardType="numbers-and-punctuation"
            />
          </View>
          {fields.length > 1 && (
            <IconButton
              icon={X}
              iconSize={18}
              color="textMuted"
              label={`Remove track ${index + 1}`}
              onPress={() => remove(index)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
      <Button variant="outline" icon={Plus} label="Add track" onPress={() => append(EMPTY_TRACK)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  title: { flex: 1, marginRight: spacing.sm },
  duration: { width: 80 },
  // Centres the button on the inputs, below their labels.
  removeButton: { marginTop: 28, marginRight: -spacing.sm },
});
