import { colord } from 'colord';
import { getArtistGradient } from './artistColors';

test.each(['#FFFFFF', '#FFE600', '#7FFFD4'])('white text is readable over %s', secondaryColor => {
  const [, textBackground] = getArtistGradient({ primaryColor: '#FFFFFF', secondaryColor });

  expect(colord(textBackground).contrast('#FFFFFF')).toBeGreaterThanOrEqual(4.5);
});
