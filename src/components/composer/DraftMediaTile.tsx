import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import type { LocalMediaFile } from '../../services/adapters/mediaFiles';
import { COMPACT_FONT_SCALE, mediaColors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { LocalMediaPreview } from '../media/LocalMediaPreview';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { Text } from '../ui/Text';

export const PHOTO_TILE_WIDTH = 136;
const BUTTON_INSET = 6;
const BUTTON_SIZE = TOUCH_TARGET_SIZE - 2 * BUTTON_INSET;

interface DraftVideoTileProps {
  file: LocalMediaFile;
  onRemove: () => void;
}

interface DraftPhotoTileProps extends DraftVideoTileProps {
  index: number;
  isLast: boolean;
  onMove: (newIndex: number) => void;
}

function CornerButton({ style, ...props }: IconButtonProps) {
  return (
    <IconButton
      {...props}
      variant="overlay"
      iconSize={17}
      hitSlop={BUTTON_INSET}
      style={[styles.button, style]}
    />
  );
}

export function DraftVideoTile({ file, onRemove }: DraftVideoTileProps) {
  return (
    <View style={[styles.tile, styles.video]}>
      <LocalMediaPreview file={file} isPlayable />
      <CornerButton icon={X} label="Remove video" onPress={onRemove} style={styles.topRight} />
    </View>
  );
}

export function DraftPhotoTile({ file, index, isLast, onRemove, onMove }: DraftPhotoTileProps) {
  const name = `photo ${index + 1}`;

  return (
    <Animated.View layout={LinearTransition.duration(200)} style={[styles.tile, styles.photo]}>
      <LocalMediaPreview file={file} />
      <View style={styles.position}>
        <Text
          variant="smallStrong"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.positionText}
        >
          {index === 0 ? 'Cover' : index + 1}
        </Text>
      </View>
      <CornerButton icon={X} label={`Remove ${name}`} onPress={onRemove} style={styles.topRight} />
      {index > 0 && (
        <CornerButton
          icon={ChevronLeft}
          label={`Move ${name} earlier`}
          onPress={() => onMove(index - 1)}
          style={styles.bottomLeft}
        />
      )}
      {!isLast && (
        <CornerButton
          icon={ChevronRight}
          label={`Move ${name} later`}
          onPress={() => onMove(index + 1)}
          style={styles.bottomRight}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: mediaColors.letterbox },
  video: { aspectRatio: 16 / 10 },
  photo: { width: PHOTO_TILE_WIDTH, minHeight: 170 },
  position: {
    alignSelf: 'flex-start',
    margin: 10,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.strongScrim,
  },
  positionText: { color: mediaColors.text },
  button: {
    position: 'absolute',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    margin: BUTTON_INSET,
    borderRadius: radii.pill,
  },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
});
