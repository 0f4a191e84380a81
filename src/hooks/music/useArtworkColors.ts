import { brandColors } from '../../theme';
import { type ArtworkColors, getArtworkColors } from '../../theme/artworkColors';
import { useArtists } from '../catalog/useArtistCatalog';

const BRAND_COLORS = { primaryColor: brandColors.star, secondaryColor: brandColors.espresso };

/** The brand's colours stand in until the catalog has loaded. */
export function useArtworkColors(artistId: string, seed: number): ArtworkColors {
  const [artist = BRAND_COLORS] = useArtists([artistId]);
  return getArtworkColors(artist, seed);
}
