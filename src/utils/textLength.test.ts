import { createTextSchema } from './textLength';

test('160 multi-code-point emoji fit a limit of 160', () => {
  expect(createTextSchema(160).safeParse('❤️‍🔥'.repeat(160)).success).toBe(true);
});

test('161 emoji exceed a limit of 160', () => {
  expect(createTextSchema(160).safeParse('❤️‍🔥'.repeat(161)).success).toBe(false);
});

test('whitespace does not satisfy a required field', () => {
  const result = createTextSchema(160, 'Add a title').safeParse('  ');

  expect(result.error?.issues[0].message).toBe('Add a title');
});
