import { normalizePhoneNumber } from './phoneNumbers';

test.each([
  ['+1 (555) 010-0199', '+1 (555) 010-0199'],
  [' + 49 30 / 901820 ', '+49 30 901820'],
  ['\u202A+1\u00A0555\u2011010\u20110199\u202C', '+1 555-010-0199'],
  ['＋８１ ９０１２３４５６７８', '+81 9012345678'],
])('normalizePhoneNumber(%p) is %p', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});
