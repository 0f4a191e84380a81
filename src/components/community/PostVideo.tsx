import { StyleSheet, View } from 'react-native';
import { useExclusivePlayback } from '../../hooks/media/useExclusivePlayback';
import type { MediaOutput } from '../../services/api/generated';
import { showErrorToast } from '../../services/toasts';
import { mediaColors, radii } from '../../theme';
import { formatDuration } from '../../utils/durations';
import { FilePlayer } from '../media/FilePlayer';
import { MediaBadge, PlayBadge } from '../ui/MediaBadge';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { getFrameAspectRatio } from './frameAspectRatio';

/** Shows video.thumbUrl, and mounts an inline player when it is pressed. */
export function PostVideo({ video }: { video: MediaOutput }) {
  const { frameRef, isPlaying, startPlayback, stopPlayback } = useExclusivePlayback(video.url);

  function handleError() {
    stopPlayback();
    showErrorToast('Couldn’t play this video');
  }

  return (
    <View ref={frameRef} style={[styles.frame, { aspectRatio: getFrameAspectRatio(video) }]}>
      {isPlaying ? (
        <FilePlayer url={video.url} onError={handleError} />
      ) : (
        <Pressable aria-label="Play video" onPress={startPlayback} style={StyleSheet.absoluteFill}>
          <RemoteImage url={video.thumbUrl} style={StyleSheet.absoluteFill} />
          <PlayBadge />
          <MediaBadge label={formatDuration(video.durationSec ?? 0)} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: mediaColors.letterbox },
});
