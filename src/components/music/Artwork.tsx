import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { useAlbumSeed } from '../../hooks/music/useAlbumSeed';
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

function Artwork({ url, style, children }: PropsWithChildren<Pick<ArtworkProps, 'url' | 'style'>>) {
  const image = useImageFallback(url);

  return (
    <View style={[styles.frame, style]}>
      {image.url ? (
        <RemoteImage url={image.url} onError={image.onError} style={StyleSheet.absoluteFill} />
      ) : (
        children
      )}
    </View>
  );
}

export function AlbumArtwork({ url, artistId, subjectId = '', style }: ArtworkProps) {
  const seed = useAlbumSeed(artistId, subjectId);

  return (
    <Artwork url={url} style={[styles.square, style]}>
      <SleeveArt artistId={artistId} seed={seed} />
    </Artwork>
  );
}

export function StageArtwork({ url, artistId, subjectId = '', style }: ArtworkProps) {
  return (
    <Artwork url={url} style={style}>
      <StageArt artistId={artistId} seed={getSeed(subjectId)} />
    </Artwork>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  square: { aspectRatio: 1 },
});
