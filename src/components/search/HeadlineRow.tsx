import { StyleSheet, View } from 'react-native';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { useOpenContentItem } from '../../hooks/content/useOpenContentItem';
import type { ContentItemOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { SourceLine } from '../content/SourceLine';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';

export function HeadlineRow({ item }: { item: ContentItemOutput }) {
  const openItem = useOpenContentItem();
  const { url, onError } = useImageFallback(item.thumbUrl);

  return (
    <Pressable role="link" onPress={() => openItem(item)} style={styles.row}>
      <View style={styles.text}>
        <SourceLine item={item} />
        <Text variant="subheading" numberOfLines={3}>
          {item.title}
        </Text>
      </View>
      {url && <RemoteImage url={url} autoplay={false} onError={onError} style={styles.thumbnail} />}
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
  thumbnail: { width: 64, height: 64, borderRadius: radii.md },
});
