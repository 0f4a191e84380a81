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

interface TextBodyProps {
  item: ContentItemOutput;
  pressProps: Pick<PressableProps, 'onPress' | 'onLongPress'>;
}

interface ImageBodyProps extends TextBodyProps {
  image: { url: string; onError: () => void };
}

function Headline({ item, pressProps, summary }: TextBodyProps & { summary?: string }) {
  return (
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
      <ArtistChips artistIds={item.artistIds} maximumCount={3} />
    </View>
  );
}

/** Screen readers skip the image, because the headline opens the same item. */
function ImageLink(props: PressableProps) {
  return <Pressable aria-hidden tabIndex={-1} {...props} />;
}

export function TextCardBody({ item, pressProps }: TextBodyProps) {
  return (
    <View style={styles.row}>
      <Headline item={item} pressProps={pressProps} summary={item.summary} />
    </View>
  );
}

export function NewsCardBody({ item, image, pressProps }: ImageBodyProps) {
  return (
    <View style={styles.row}>
      <Headline item={item} pressProps={pressProps} />
      <ImageLink {...pressProps}>
        <RemoteImage {...image} style={styles.thumbnail} />
      </ImageLink>
    </View>
  );
}

export function MusicCardBody({ item, image, pressProps }: ImageBodyProps) {
  return (
    <View style={styles.row}>
      <ImageLink {...pressProps}>
        <RemoteImage {...image} style={styles.thumbnail} />
        <PlayBadge size={34} />
      </ImageLink>
      <Headline item={item} pressProps={pressProps} />
    </View>
  );
}

export function MediaCardBody({ item, image, pressProps }: ImageBodyProps) {
  const isMotionReduced = useReducedMotion();
  const aspectRatio = item.mediaKind === 'photo' ? 4 / 3 : 16 / 9;

  return (
    <>
      <ImageLink {...pressProps}>
        <RemoteImage {...image} autoplay={!isMotionReduced} style={{ aspectRatio }} />
        {item.mediaKind === 'video' && <PlayBadge />}
        {item.mediaKind === 'gif' && <MediaBadge label="GIF" />}
      </ImageLink>
      <View style={styles.row}>
        <Headline item={item} pressProps={pressProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.md,
  },
  headline: { flex: 1, gap: spacing.sm },
  headlineLink: { gap: 6 },
  thumbnail: { width: 92, height: 92, borderRadius: radii.lg },
});
