import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import { useLocalMediaUri } from '../../hooks/media/useLocalMediaUri';
import type { LocalMediaFile } from '../../services/adapters/mediaFiles';
import { mediaColors } from '../../theme';
import { RemoteImage } from '../ui/RemoteImage';

interface LocalMediaPreviewProps {
  file: LocalMediaFile;
  /** Gives a video its controls. Without them it shows its first frame. */
  isPlayable?: boolean;
}

function PausedVideo({ uri, isPlayable }: { uri: string; isPlayable: boolean }) {
  const player = useVideoPlayer(uri);
  return (
    <VideoView
      player={player}
      playsInline
      nativeControls={isPlayable}
      contentFit={isPlayable ? 'contain' : 'cover'}
      // Android's default surface ignores its parent's rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

/** A picked photo or video, which fills its parent. */
export function LocalMediaPreview({ file, isPlayable = false }: LocalMediaPreviewProps) {
  const uri = useLocalMediaUri(file.name);

  if (!uri) return null;
  if (file.kind === 'video') return <PausedVideo uri={uri} isPlayable={isPlayable} />;
  return <RemoteImage url={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', backgroundColor: mediaColors.letterbox },
});
