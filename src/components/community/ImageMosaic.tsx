import { StyleSheet, View } from 'react-native';
import type { MediaOutput } from '../../services/api/generated';
import { mediaColors, radii, spacing } from '../../theme';
import { MediaBadge } from '../ui/MediaBadge';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';
import { getFrameAspectRatio } from './frameAspectRatio';

const TILE_GAP = 3;
const MAXIMUM_TILE_COUNT = 4;

interface MosaicLayout {
  aspectRatio: number;
  columns: { flex: number; indexes: number[] }[];
}

function buildColumn(flex: number, indexes: number[]) {
  return { flex, indexes };
}

function getLayout(images: MediaOutput[]): MosaicLayout {
  const [firstImage] = images;
  if (firstImage && images.length === 1) {
    return { aspectRatio: getFrameAspectRatio(firstImage), columns: [buildColumn(1, [0])] };
  }
  if (images.length === 2) {
    return { aspectRatio: 3 / 2, columns: [buildColumn(1, [0]), buildColumn(1, [1])] };
  }
  if (images.length === 3) {
    return { aspectRatio: 5 / 4, columns: [buildColumn(5, [0]), buildColumn(3, [1, 2])] };
  }
  return { aspectRatio: 8 / 7, columns: [buildColumn(1, [0, 2]), buildColumn(1, [1, 3])] };
}

interface ImageMosaicProps {
  images: MediaOutput[];
  onPressImage: (index: number) => void;
}

export function ImageMosaic({ images, onPressImage }: ImageMosaicProps) {
  const { aspectRatio, columns } = getLayout(images);
  const hiddenCount = images.length - MAXIMUM_TILE_COUNT;

  function renderTile(index: number) {
    const image = images[index];
    if (!image) return null;
    const shouldAnimate = image.isAnimated && images.length === 1;
    return (
      <Pressable
        key={index}
        role="link"
        aria-label={`Photo ${index + 1} of ${images.length}`}
        onPress={() => onPressImage(index)}
        style={styles.tile}
      >
        <RemoteImage
          url={shouldAnimate ? image.url : image.thumbUrl}
          style={StyleSheet.absoluteFill}
        />
        {image.isAnimated && <MediaBadge label="GIF" />}
        {hiddenCount > 0 && index === MAXIMUM_TILE_COUNT - 1 && (
          <View style={styles.overflow}>
            <Text variant="bodyStrong" style={styles.overflowCount}>{`+${hiddenCount}`}</Text>
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <View style={[styles.mosaic, { aspectRatio }]}>
      {columns.map(({ flex, indexes }) => (
        <View key={indexes[0]} style={{ flex, gap: TILE_GAP }}>
          {indexes.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: TILE_GAP, overflow: 'hidden', borderRadius: radii.lg },
  tile: { flex: 1 },
  overflow: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: mediaColors.scrim,
  },
  overflowCount: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: mediaColors.strongScrim,
    color: mediaColors.text,
  },
});
