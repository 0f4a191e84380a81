import { StyleSheet, View } from 'react-native';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { useOpenContentItem } from '../../hooks/content/useOpenContentItem';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import type { ContentItemOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';
import { SourceLine } from './SourceLine';
import { CROP_POSITION } from './imageCrop';

export const HEADLINE_THUMBNAIL_SIZE = 64;

export function HeadlineRow({ item }: { item: ContentItemOutput }) {
  const openItem = useOpenContentItem();
  const isTextEnlarged = useIsTextEnlarged();
  const { url, onError } = useImageFallback(item.thumbUrl);

  return (
    <Pressable role="link" onPress={() => openItem(item)} style={styles.row}>
      <View style={styles.text}>
        <SourceLine item={item} />
        <Text variant="subheading" numberOfLines={3}>
          {item.title}
        </Text>
      </View>
      {url && !isTextEnlarged && (
        <RemoteImage
          url={url}
          autoplay={false}
          contentPosition={CROP_POSITION}
          onError={onError}
          style={styles.thumbnail}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  thumbnail: {
    width: HEADLINE_THUMBNAIL_SIZE,
    height: HEADLINE_THUMBNAIL_SIZE,
    borderRadius: radii.md,
  },
});
