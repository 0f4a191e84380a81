import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

interface FilePlayerProps {
  url: string;
  /** Plays silently, in a loop and without controls, as a GIF does. */
  isAnimation?: boolean;
  onError: () => void;
}

/** Plays a video or audio file from the moment it mounts. It fills its parent. */
export function FilePlayer({ url, isAnimation = false, onError }: FilePlayerProps) {
  const player = useVideoPlayer(url, newPlayer => {
    newPlayer.loop = isAnimation;
    newPlayer.muted = isAnimation;
  });

  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return (
    <VideoView
      player={player}
      playsInline
      nativeControls={!isAnimation}
      // Android's default surface ignores its parent's rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
