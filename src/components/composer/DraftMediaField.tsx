import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Settings from 'lucide-react-native/icons/settings';
import type { UseFormReturn } from 'react-hook-form';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { useDraftFiles } from '../../hooks/community/useDraftFiles';
import { LIMITS } from '../../services/api/limits';
import type { PostDraft } from '../../stores/postDraftStore';
import { spacing } from '../../theme';
import { Field } from '../forms/Field';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { AddMediaTile } from './AddMediaTile';
import { DraftPhotoTile, DraftVideoTile, PHOTO_TILE_WIDTH } from './DraftMediaTile';

export function DraftMediaField({ form }: { form: UseFormReturn<PostDraft> }) {
  const {
    files,
    focusRef,
    isPicking,
    isAccessDenied,
    errorMessage,
    addFiles,
    removeFile,
    moveFile,
  } = useDraftFiles(form);
  const [firstFile] = files;
  const remainingCount = LIMITS.postImageCount - files.length;
  const addPhotosTile = (
    <AddMediaTile
      icon={ImagePlus}
      label="Add photos"
      hint={firstFile ? `Up to ${remainingCount} more` : `Up to ${remainingCount}, GIFs too`}
      isBusy={isPicking}
      onPress={() => addFiles('image')}
      style={firstFile ? styles.stripTile : styles.choice}
    />
  );

  function renderFiles() {
    if (!firstFile) {
      return (
        <View style={styles.choices}>
          {addPhotosTile}
          <AddMediaTile
            icon={Clapperboard}
            label="Add a video"
            hint={`Up to ${LIMITS.videoSeconds} seconds`}
            isBusy={isPicking}
            onPress={() => addFiles('video')}
            style={styles.choice}
          />
        </View>
      );
    }
    if (firstFile.kind === 'video') {
      return <DraftVideoTile file={firstFile} onRemove={() => removeFile(firstFile)} />;
    }
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {files.map((file, index) => (
          <DraftPhotoTile
            key={file.name}
            file={file}
            index={index}
            isLast={index === files.length - 1}
            onRemove={() => removeFile(file)}
            onMove={newIndex => moveFile(file, newIndex)}
          />
        ))}
        {remainingCount > 0 && addPhotosTile}
      </ScrollView>
    );
  }

  const counter = firstFile?.kind === 'image' && (
    <Text variant="small" color="textMuted">{`${files.length} / ${LIMITS.postImageCount}`}</Text>
  );

  return (
    <>
      <Field label="Photos or video" error={errorMessage} counter={counter} focusRef={focusRef}>
        {renderFiles()}
      </Field>
      {isAccessDenied && (
        <Button label="Open Settings" icon={Settings} onPress={() => Linking.openSettings()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: spacing.md },
  choice: { flex: 1 },
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  stripTile: { width: PHOTO_TILE_WIDTH },
});
