import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ContentItemOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { ArtistChips } from '../catalog/ArtistChips';
import { MediaBadge, PlayBadge } from '../ui/MediaBadge';
import { Pressable, type PressableProps } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';
import { SourceLine } from './SourceLine';
import { CROP_POSITION } from './imageCrop';

export const CARD_THUMBNAIL_SIZE = 92;

interface TextBodyProps {
  item: ContentItemOutput;
  pressProps: Pick<PressableProps, 'onPress' | 'onLongPress'>;
}

interface ImageBodyProps extends TextBodyProps {
  image: { url: string; onError: () => void };
}

interface CardTextProps extends TextBodyProps {
  summary?: string;
  /** Pictures before and after the headline. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

function CardText({ item, pressProps, summary, leading, trailing }: CardTextProps) {
  const chips = <ArtistChips artistIds={item.artistIds} maximumCount={3} />;
  // Several chips would wrap one per line beside a thumbnail, so they take the card's width.
  const hasSeveralArtists = item.artistIds.length > 1;

  return (
    <View style={styles.body}>
      <View style={styles.row}>
        {leading}
        <View style={styles.headline}>
          <Pressable role="link" {...pressProps} style={styles.headlineLink}>
            <SourceLine item={item} />
            <Text variant="headline" numberOfLines={4}>
              {item.title}
            </Text>
            {summary ? (
              <Text color="textMuted" numberOfLines={3}>
                {summary}
              </Text>
            ) : null}
          </Pressable>
          {!hasSeveralArtists && chips}
        </View>
        {trailing}
      </View>
      {hasSeveralArtists && chips}
    </View>
  );
}

/** Screen readers skip the image, because the headline opens the same item. */
function ImageLink(props: PressableProps) {
  return <Pressable aria-hidden tabIndex={-1} {...props} />;
}

export function TextCardBody(props: TextBodyProps) {
  return <CardText {...props} summary={props.item.summary} />;
}

export function NewsCardBody({ image, ...props }: ImageBodyProps) {
  return (
    <CardText
      {...props}
      trailing={
        <ImageLink {...props.pressProps}>
          <RemoteImage {...image} contentPosition={CROP_POSITION} style={styles.thumbnail} />
        </ImageLink>
      }
    />
  );
}

export function MusicCardBody({ image, ...props }: ImageBodyProps) {
  return (
    <CardText
      {...props}
      leading={
        <ImageLink {...props.pressProps}>
          <RemoteImage {...image} style={styles.thumbnail} />
          <PlayBadge size={34} />
        </ImageLink>
      }
    />
  );
}

export function MediaCardBody({ item, image, pressProps }: ImageBodyProps) {
  const isMotionReduced = useReducedMotion();
  const aspectRatio = item.mediaKind === 'photo' ? 4 / 3 : 16 / 9;
  const isPlayable = item.mediaKind === 'video' || item.mediaKind === 'music';

  return (
    <>
      <ImageLink {...pressProps}>
        <RemoteImage
          {...image}
          autoplay={!isMotionReduced}
          contentPosition={CROP_POSITION}
          style={{ aspectRatio }}
        />
        {isPlayable && <PlayBadge />}
        {item.mediaKind === 'gif' && <MediaBadge label="GIF" />}
      </ImageLink>
      <CardText item={item} pressProps={pressProps} />
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  headline: { flex: 1, gap: spacing.sm },
  headlineLink: { gap: 6 },
  thumbnail: { width: CARD_THUMBNAIL_SIZE, height: CARD_THUMBNAIL_SIZE, borderRadius: radii.lg },
});
