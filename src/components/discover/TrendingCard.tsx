import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { useOpenContentItem } from '../../hooks/content/useOpenContentItem';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import type { ContentItemOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { EditorNote } from '../content/EditorNote';
import { HashtagChips } from '../content/HashtagChips';
import { SourceLine } from '../content/SourceLine';
import { CROP_POSITION } from '../content/imageCrop';
import { Card } from '../ui/Card';
import { PlayBadge } from '../ui/MediaBadge';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';
import { TrendingRank } from './TrendingRank';

export const HERO_ASPECT_RATIO = 2.1;

interface TrendingCardProps {
  item: ContentItemOutput;
  rank: number;
}

export const TrendingCard = memo(function TrendingCard({ item, rank }: TrendingCardProps) {
  const openContentItem = useOpenContentItem();
  const isTextEnlarged = useIsTextEnlarged();
  const { url, onError } = useImageFallback(item.thumbUrl);
  const isHero = url !== null && (rank === 1 || isTextEnlarged);
  const openItem = () => openContentItem(item);

  const image = url && (
    <View style={!isHero && styles.thumbnailFrame}>
      <RemoteImage
        url={url}
        autoplay={false}
        contentPosition={CROP_POSITION}
        onError={onError}
        style={isHero ? styles.heroImage : styles.thumbnail}
      />
      {item.mediaKind === 'video' && <PlayBadge size={isHero ? 52 : 28} />}
    </View>
  );

  return (
    <Card role="article" isPadded={false} testID={`trending-item-${item.id}`}>
      {/* An accessible parent would hide the headline and the hashtags from screen readers. */}
      <Pressable role="none" accessible={false} tabIndex={-1} onPress={openItem}>
        {isHero && image}
        {isHero && <TrendingRank rank={rank} isOverImage />}
        <View style={styles.body}>
          <View style={styles.row}>
            {!isHero && <TrendingRank rank={rank} />}
            <View style={styles.text}>
              <Pressable role="link" onPress={openItem} style={styles.headline}>
                {isHero && <SourceLine item={item} />}
                <Text variant={isHero ? 'heading' : 'subheading'} numberOfLines={4}>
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
      </Pressable>
    </Card>
  );
});

const styles = StyleSheet.create({
  heroImage: { aspectRatio: HERO_ASPECT_RATIO },
  thumbnailFrame: { width: '22%', maxWidth: 92 },
  thumbnail: { aspectRatio: 1, borderRadius: radii.lg },
  body: { gap: spacing.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: spacing.sm },
  headline: { gap: spacing.xs },
});
