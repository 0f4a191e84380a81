/**
 * Converts a typed, pasted or autofilled number to the characters that the API accepts. Contacts
 * apps add direction marks and typographic dashes, and some keyboards type full-width digits.
 */
export function normalizePhoneNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s/]+/g, ' ')
    .trim()
    .replace(/^\+ /, '+');
}
