import { dateSchema, futureTimestampSchema } from './dateSchemas';

function getFirstMessage(schema, value) {
  return schema.safeParse(value).error?.issues[0].message;
}

test.each(['1990-01-01', '2100-12-31'])('the date %s is accepted', date => {
  expect(getFirstMessage(dateSchema, date)).toBeUndefined();
});

test.each(['1989-12-31', '2101-01-01'])('the date %s is rejected', date => {
  expect(getFirstMessage(dateSchema, date)).toBe('Choose a year from 1990 to 2100');
});

test('a past timestamp is rejected', () => {
  const message = getFirstMessage(futureTimestampSchema, '1985-01-01T00:00:00Z');

  expect(message).toBe('Choose a time in the future');
});

test('a timestamp after maximumYear is rejected', () => {
  const message = getFirstMessage(futureTimestampSchema, '2101-01-01T00:00:00Z');

  expect(message).toBe('Choose a year up to 2100');
});
