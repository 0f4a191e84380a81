import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { mediaColors } from './colors';

extend([a11yPlugin]);

interface ArtistColors {
  primaryColor: string;
  secondaryColor: string;
}

function darkenUntilReadable(color: string): string {
  let background = color;
  while (!colord(background).isReadable(mediaColors.text)) {
    background = colord(background).darken(0.02).toHex();
  }
  return background;
}

/** White text keeps a contrast of 4.5:1 on the second colour. */
export function getArtistGradient(artist: ArtistColors): [string, string] {
  return [artist.primaryColor, darkenUntilReadable(artist.secondaryColor)];
}

export function getArtistTint(artist: ArtistColors): string {
  return colord(artist.primaryColor).alpha(0.22).toHex();
}
