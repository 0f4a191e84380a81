import { colord } from 'colord';

const HUE_SHIFTS = [0, -45, 24, -75, -110, 44];

export interface ArtworkColors {
  /** The two ends of a pastel background. */
  backdrop: [string, string];
  glow: string;
  vivid: string;
  deep: string;
}

function deriveColor(
  color: string,
  hueIndex: number,
  saturation: number,
  lightness: number,
): string {
  const { h, s } = colord(color)
    .rotate(HUE_SHIFTS[hueIndex % HUE_SHIFTS.length])
    .toHsl();
  // Black, white and silver have no hue to bring out.
  return colord({ h, s: s < 10 ? s : saturation, l: lightness }).toHex();
}

/** Derives the palette of drawn art from an artist's colours. Each seed shifts the hue. */
export function getArtworkColors(
  { primaryColor, secondaryColor }: { primaryColor: string; secondaryColor: string },
  seed: number,
): ArtworkColors {
  // Each repetition of a hue gets another backdrop.
  const backdropIndex = seed + Math.floor(seed / HUE_SHIFTS.length);

  return {
    backdrop: [
      deriveColor(primaryColor, backdropIndex, 95, 87),
      deriveColor(secondaryColor, backdropIndex, 90, 82),
    ],
    glow: deriveColor(primaryColor, seed, 100, 84),
    vivid: deriveColor(secondaryColor, seed, 82, 58),
    deep: deriveColor(secondaryColor, seed, 70, 11),
  };
}
