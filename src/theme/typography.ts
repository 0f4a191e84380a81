import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_400Regular_Italic } from '@expo-google-fonts/roboto/400Regular_Italic';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import type { TextStyle } from 'react-native';

/** Each weight is its own family, so styles set fontFamily and never fontWeight. */
export const fonts = {
  serif: 'PlayfairDisplay_700Bold',
  regular: 'Roboto_400Regular',
  italic: 'Roboto_400Regular_Italic',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
};

export const fontSources = {
  [fonts.serif]: PlayfairDisplay_700Bold,
  [fonts.regular]: Roboto_400Regular,
  [fonts.italic]: Roboto_400Regular_Italic,
  [fonts.medium]: Roboto_500Medium,
  [fonts.bold]: Roboto_700Bold,
};

const serif: TextStyle = { fontFamily: fonts.serif, fontVariant: ['lining-nums'] };

export const textVariants = {
  display: { ...serif, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  title: { ...serif, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  heading: { ...serif, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  headline: { ...serif, fontSize: 18, lineHeight: 24 },
  subheading: { ...serif, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  quotation: { fontFamily: fonts.italic, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Large type scales less than body text, so that a long word still fits on a 320 dp line. */
export const fontScaleLimits: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.6,
  headline: 1.7,
};
