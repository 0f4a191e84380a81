import { z } from 'zod';

const SCHEME_PATTERN = /^[a-z]+:\/\//i;
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#.:@][^\s/?#:@]*(:\d+)?([/?#]\S*)?$/i;

/** A typed web address. One without a scheme gets https. */
export const webUrlSchema = z
  .string()
  .trim()
  .overwrite(text => (SCHEME_PATTERN.test(text) ? text : `https://${text}`))
  .regex(WEB_URL_PATTERN, 'Enter a web address');
