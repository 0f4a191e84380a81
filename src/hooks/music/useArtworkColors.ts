import { brandColors } from '../../theme';
import { type ArtworkColors, getArtworkColors } from '../../theme/artworkColors';
import { useArtists } from '../catalog/useArtistCatalog';

const BRAND_COLORS = { primaryColor: brandColors.star, secondaryColor: brandColors.espresso };

/** Falls back to the brand's colours while artistId is not in the catalog. */
export function useArtworkColors(artistId: string, seed: number): ArtworkColors {
  const [artist = BRAND_COLORS] = useArtists([artistId]);
  return getArtworkColors(artist, seed);
}
