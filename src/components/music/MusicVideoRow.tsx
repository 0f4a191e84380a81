import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import type { MusicVideoOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { PlayBadge } from '../ui/MediaBadge';
import { Pressable } from '../ui/Pressable';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { StageArtwork } from './Artwork';

export function MusicVideoPoster({ video }: { video: MusicVideoOutput }) {
  return (
    <StageArtwork
      url={video.thumbUrl}
      artistId={video.artistId}
      subjectId={video.id}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface MusicVideoRowProps {
  video: MusicVideoOutput;
  onPress: () => void;
}

export function MusicVideoRow({ video, onPress }: MusicVideoRowProps) {
  const isTextEnlarged = useIsTextEnlarged();

  return (
    <Pressable role="link" onPress={onPress} style={styles.row}>
      <View style={[styles.thumbnail, isTextEnlarged && styles.narrowThumbnail]}>
        <MusicVideoPoster video={video} />
        <PlayBadge size={40} />
      </View>
      <View style={styles.text}>
        <Text variant="subheading" numberOfLines={3}>
          {video.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {format(video.publishedAt, 'MMM d, yyyy')}
        </Text>
      </View>
    </Pressable>
  );
}

export function MusicVideosSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.thumbnail}>
            <SkeletonBlock height="100%" />
          </View>
          <View style={styles.text}>
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="50%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: '48%', aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: radii.lg },
  narrowThumbnail: { width: '30%' },
  text: { flex: 1, gap: spacing.xs },
  skeleton: { gap: spacing.md },
});
