import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Counts grapheme clusters of the trimmed text, as the server does. Hermes has no Segmenter. */
export function getTextLength(text: string): number {
  return countGraphemes(text.trim());
}

/** A form field of at most maximumLength. It is optional unless requiredMessage is given. */
export function createTextSchema(maximumLength: number, requiredMessage?: string) {
  return z
    .string()
    .trim()
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .refine(
      text => getTextLength(text) <= maximumLength,
      `Keep it to ${maximumLength.toLocaleString('en-US')} characters`,
    );
}
