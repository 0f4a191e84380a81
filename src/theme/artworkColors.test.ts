import { buildArtist } from '../../test/factories/artists';
import { getArtworkColors } from './artworkColors';

test('the first 36 seeds have distinct palettes', () => {
  const artist = buildArtist();

  const palettes = Array.from({ length: 36 }, (_, seed) => getArtworkColors(artist, seed));

  expect(new Set(palettes.map(palette => JSON.stringify(palette))).size).toBe(36);
});
