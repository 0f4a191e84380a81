import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { getSeed } from '../../utils/seeds';
import { RemoteImage } from '../ui/RemoteImage';
import { SleeveArt } from './SleeveArt';
import { StageArt } from './StageArt';

interface ArtworkProps {
  /** Art in the artist's colours is drawn when this is null or fails to load. */
  url: string | null;
  artistId: string;
  /** The id of the album or video, which varies the drawn art. */
  subjectId?: string;
  style: StyleProp<ViewStyle>;
}

function Artwork({
  url,
  artistId,
  subjectId = '',
  style,
  Drawing,
}: ArtworkProps & { Drawing: typeof SleeveArt }) {
  const image = useImageFallback(url);

  return (
    <View style={[styles.frame, style]}>
      {image.url ? (
        <RemoteImage url={image.url} onError={image.onError} style={StyleSheet.absoluteFill} />
      ) : (
        <Drawing artistId={artistId} seed={getSeed(subjectId)} />
      )}
    </View>
  );
}

export function AlbumArtwork({ style, ...props }: ArtworkProps) {
  return <Artwork {...props} Drawing={SleeveArt} style={[styles.square, style]} />;
}

export function StageArtwork(props: ArtworkProps) {
  return <Artwork {...props} Drawing={StageArt} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  square: { aspectRatio: 1 },
});
