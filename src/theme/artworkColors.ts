import { colord } from 'colord';

const HUE_SHIFTS = [0, -45, 24, -75, -110, 44];

export interface ArtworkColors {
  /** The two ends of a pastel background. */
  backdrop: [string, string];
  glow: string;
  vivid: string;
  deep: string;
}

/** Derives the palette of drawn art from an artist's colours. Each seed shifts the hue. */
export function getArtworkColors(
  artist: { primaryColor: string; secondaryColor: string },
  seed: number,
): ArtworkColors {
  const hueShift = HUE_SHIFTS[seed % HUE_SHIFTS.length] ?? 0;

  function deriveColor(color: string, saturation: number, lightness: number): string {
    const { h, s } = colord(color).rotate(hueShift).toHsl();
    // Black, white and silver have no hue to bring out.
    return colord({ h, s: s < 10 ? s : saturation, l: lightness }).toHex();
  }

  return {
    backdrop: [
      deriveColor(artist.primaryColor, 95, 87),
      deriveColor(artist.secondaryColor, 90, 82),
    ],
    glow: deriveColor(artist.primaryColor, 100, 84),
    vivid: deriveColor(artist.secondaryColor, 82, 58),
    deep: deriveColor(artist.secondaryColor, 70, 11),
  };
}
