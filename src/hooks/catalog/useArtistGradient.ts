import { brandColors } from '../../theme';
import { getArtistGradient } from '../../theme/artistColors';
import { useArtists } from './useArtistCatalog';

/** The artist's light and deep colours, or the brand's when artistId is not in the catalog. */
export function useArtistGradient(artistId: string | undefined): readonly [string, string] {
  const [artist] = useArtists(artistId ? [artistId] : []);
  return artist ? getArtistGradient(artist) : brandColors.iconTileGradient;
}
