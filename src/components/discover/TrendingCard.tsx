import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { useOpenContentItem } from '../../hooks/content/useOpenContentItem';
import type { ContentItemOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { EditorNote } from '../content/EditorNote';
import { HashtagChips } from '../content/HashtagChips';
import { SourceLine } from '../content/SourceLine';
import { Card } from '../ui/Card';
import { PlayBadge } from '../ui/MediaBadge';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';
import { TrendingRank } from './TrendingRank';

interface TrendingCardProps {
  item: ContentItemOutput;
  rank: number;
}

export const TrendingCard = memo(function TrendingCard({ item, rank }: TrendingCardProps) {
  const openContentItem = useOpenContentItem();
  const { url, onError } = useImageFallback(item.thumbUrl);
  const isHero = rank === 1 && url !== null;

  // Screen readers skip the image, because the headline opens the same item.
  const image = url && (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => openContentItem(item)}
      style={!isHero && styles.thumbnailLink}
    >
      <RemoteImage
        url={url}
        autoplay={false}
        onError={onError}
        style={isHero ? styles.heroImage : styles.thumbnail}
      />
      {item.mediaKind === 'video' && <PlayBadge size={isHero ? 52 : 28} />}
    </Pressable>
  );

  return (
    <Card role="article" isPadded={false} testID={`trending-item-${item.id}`}>
      {isHero && image}
      {isHero && <TrendingRank rank={rank} style={styles.heroRank} />}
      <View style={styles.body}>
        <View style={styles.row}>
          {!isHero && <TrendingRank rank={rank} />}
          <View style={styles.text}>
            <Pressable role="link" onPress={() => openContentItem(item)} style={styles.headline}>
              {isHero && <SourceLine item={item} />}
              <Text variant={isHero ? 'heading' : 'subheading'} numberOfLines={3}>
                {item.title}
              </Text>
              {!isHero && item.additionalSourceCount > 0 && (
                <Text variant="caption" color="textMuted">
                  {`+${formatQuantity(item.additionalSourceCount, 'source')}`}
                </Text>
              )}
            </Pressable>
            <HashtagChips hashtags={item.hashtags.slice(0, isHero ? 4 : 2)} />
          </View>
          {!isHero && image}
        </View>
        {item.editorNote && <EditorNote note={item.editorNote} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  heroImage: { aspectRatio: 2.1 },
  heroRank: { position: 'absolute', top: 14, left: 14, width: 40, height: 40 },
  thumbnailLink: { width: '22%', maxWidth: 92 },
  thumbnail: { aspectRatio: 1, borderRadius: radii.lg },
  body: { gap: spacing.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: spacing.sm },
  headline: { gap: spacing.xs },
});
