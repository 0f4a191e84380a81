import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useAppStateChange } from '../../hooks/useAppStateChange';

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
    newPlayer.keepScreenOnWhilePlaying = !isAnimation;
    // The iOS default, 'doNotMix', interrupts other apps' audio even for a muted player.
    newPlayer.audioMixingMode = 'auto';
  });

  useEffect(() => {
    player.play();
  }, [player]);
  // expo-video pauses in the background, and an animation has no play control.
  useAppStateChange(appState => {
    if (appState === 'active' && isAnimation) player.play();
  });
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
