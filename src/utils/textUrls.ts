import { webUrlSchema } from './webUrls';

// A scheme, "www.", or a host that has a path, such as "youtu.be/".
const URL_PATTERN =
  /(\b(?:https?:\/\/|www\.|(?:[a-z\d-]+\.)+[a-z]{2,}\/)[\p{L}\p{N}\-._~:/?#@!$&'()*+,;=%]*)/iu;
const TRAILING_PUNCTUATION_PATTERN = /[.,:;!?'*~]+$/;

export interface UrlSegment {
  text: string;
  /** The address to open, when text is a URL. */
  url?: string;
}

/** Removes the punctuation of the surrounding sentence from the end of a URL_PATTERN match. */
function trimMatch(match: string): string {
  const enclosedText = match.includes('(') ? match : match.replace(/\).*/, '');
  return enclosedText.replace(TRAILING_PUNCTUATION_PATTERN, '');
}

function splitMatch(match: string): UrlSegment[] {
  const text = trimMatch(match);
  const url = URL_PATTERN.test(text) ? webUrlSchema.safeParse(text).data : undefined;
  return [{ text, url }, { text: match.slice(text.length) }];
}

/** Splits text into its web addresses and the text between them. */
export function splitUrls(text: string): UrlSegment[] {
  // split puts the matches at the odd indexes.
  const parts = text.split(URL_PATTERN);
  return parts
    .flatMap((part, index) => (index % 2 === 1 ? splitMatch(part) : { text: part }))
    .filter(segment => segment.text !== '');
}
