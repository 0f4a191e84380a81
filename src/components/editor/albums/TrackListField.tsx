import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type Control, useFieldArray } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type AlbumValues, EMPTY_TRACK } from '../../../hooks/editor/useAlbumForm';
import { LIMITS } from '../../../services/api/limits';
import { MAX_FONT_SCALE, spacing } from '../../../theme';
import { FormError } from '../../forms/FormError';
import { FormTextField } from '../../forms/FormTextField';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

const DURATION_TEXT_WIDTH = 44;
const INPUT_INSET = 36;
// Centres the remove button on the inputs, below their labels.
const REMOVE_BUTTON_OFFSET = 28;

export function TrackListField({ control }: { control: Control<AlbumValues> }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'tracks' });
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // An imported album may exceed the limit.
  const excessCount = fields.length - LIMITS.albumTrackCount;
  const limitMessage = `An album holds up to ${LIMITS.albumTrackCount} tracks.`;

  return (
    <>
      {excessCount > 0 && <FormError message={`${limitMessage} Remove ${excessCount} to save.`} />}
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <View style={styles.title}>
            <FormTextField
              control={control}
              name={`tracks.${index}.title`}
              label={`Track ${index + 1}`}
              enterKeyHint="next"
            />
          </View>
          <View style={{ width: DURATION_TEXT_WIDTH * fontScale + INPUT_INSET }}>
            <FormTextField
              control={control}
              name={`tracks.${index}.duration`}
              label="Length"
              aria-label={`Length of track ${index + 1}`}
              placeholder="m:ss"
              enterKeyHint={index < fields.length - 1 ? 'next' : 'done'}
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
              style={[styles.removeButton, { marginTop: REMOVE_BUTTON_OFFSET * fontScale }]}
            />
          )}
        </View>
      ))}
      {fields.length < LIMITS.albumTrackCount ? (
        <Button
          variant="outline"
          icon={Plus}
          label="Add track"
          onPress={() => append(EMPTY_TRACK)}
        />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {limitMessage}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  title: { flex: 1, marginRight: spacing.sm },
  removeButton: { marginRight: -spacing.sm },
});
