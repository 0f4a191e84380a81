// These rules mirror server/fanchant/text/hashtags.py.

const MAXIMUM_HASHTAG_LENGTH = 100;

const HASHTAG_RUN_PATTERN =
  /((?:[#＃](?!\p{M})[\p{Alphabetic}\p{M}\p{Nd}\p{Pc}\p{Join_Control}]+)+)/u;
// A number sign after one of these belongs to a word, a URL or a character reference.
const ATTACHING_END_PATTERN = /[\p{Alphabetic}\p{M}\p{Nd}\p{Pc}\p{Join_Control}&/]$/u;
const NON_WORD_PATTERN = /[^\p{Alphabetic}\p{M}\p{Nd}\p{Pc}]/gu;
const VARIATION_SELECTOR_PATTERN = /\p{Variation_Selector}/gu;

export interface TextSegment {
  text: string;
  /** The stored form, when text is a hashtag. */
  hashtag?: string;
}

/** Returns the stored form of label, or undefined when it is empty or a number such as "#1". */
function normalizeHashtag(label: string): string | undefined {
  const word = label.replace(VARIATION_SELECTOR_PATTERN, '').replace(NON_WORD_PATTERN, '');
  const characters = Array.from(word.toLowerCase().normalize('NFC'));
  return /\P{Nd}/u.test(word) ? characters.slice(0, MAXIMUM_HASHTAG_LENGTH).join('') : undefined;
}

/** Splits text into its hashtags and the text between them. */
export function splitHashtags(text: string): TextSegment[] {
  // split puts the captured runs, such as "#BTS#ARMY", at the odd indexes.
  return text.split(HASHTAG_RUN_PATTERN).flatMap((part, index, parts) => {
    const precedingText = (parts[index - 1] ?? '').replace(VARIATION_SELECTOR_PATTERN, '');
    if (index % 2 === 0 || ATTACHING_END_PATTERN.test(precedingText)) return { text: part };
    return part
      .split(/(?=[#＃])/)
      .map(label => ({ text: label, hashtag: normalizeHashtag(label) }));
  });
}

export function extractHashtags(text: string): string[] {
  return [...new Set(splitHashtags(text).flatMap(segment => segment.hashtag ?? []))];
}

/** Parses a list such as "#BTS, comeback", in which number signs are optional. */
export function parseHashtagList(text: string): string[] {
  return [...new Set(text.split(/[\s,#＃]+/).flatMap(label => normalizeHashtag(label) ?? []))];
}
