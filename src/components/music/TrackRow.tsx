import { StackActions, useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { StyleSheet, View } from 'react-native';
import type { TrackOutput } from '../../services/api/generated';
import { formatTrackLength } from '../../services/music/albumFormats';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function TrackRow({ track }: { track: TrackOutput }) {
  const navigation = useNavigation();
  const videoId = track.musicVideoId;
  const content = (
    <View style={styles.row}>
      <Text
        variant="subheading"
        color="link"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.position}
      >
        {track.position}
      </Text>
      <Text variant={videoId ? 'bodyStrong' : 'body'} style={styles.title}>
        {track.title}
      </Text>
      {videoId && <Icon icon={CirclePlay} size={22} color="link" />}
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatTrackLength(track.durationSeconds)}
      </Text>
    </View>
  );

  if (!videoId) return content;
  return (
    <Pressable
      role="link"
      aria-label={`Watch ${track.title}`}
      onPress={() => navigation.dispatch(StackActions.push('MusicVideo', { videoId }))}
    >
      {content}
    </Pressable>
  );
}

export function TrackRowSkeleton() {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={20} />
      <View style={styles.title}>
        <SkeletonBlock width="60%" />
      </View>
      <SkeletonBlock width={28} height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  position: { minWidth: 20 },
  title: { flex: 1 },
});
