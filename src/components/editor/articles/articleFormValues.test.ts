import { articleFormSchema, buildArticleInput, getArticleFormValues } from './articleFormValues';

const draft = { ...getArticleFormValues(), title: 'Lightstick oceans' };
const url = 'https://media.example/cover.jpg';

function getInvalidFields(values) {
  return articleFormSchema.safeParse(values).error?.issues.map(issue => issue.path[0]) ?? [];
}

test('a draft needs only a title', () => {
  expect(getInvalidFields(draft)).toEqual([]);
});

test('publication needs a cover and a body', () => {
  expect(getInvalidFields({ ...draft, status: 'published' })).toEqual(['cover', 'body']);
});

test('a schedule needs a future time', () => {
  const values = { ...draft, status: 'scheduled', publishedAt: '2020-01-01T00:00:00Z' };

  expect(getInvalidFields(values)).toContain('publishedAt');
});

test('a draft sends no publication time', () => {
  expect(buildArticleInput(draft).publishedAt).toBeNull();
});

test.each([
  ['stored', { key: null, url }, undefined],
  ['new', { key: 'upload', url }, 'upload'],
  ['removed', null, null],
])('a %s cover gives its own coverKey', (_, cover, expectedKey) => {
  expect(buildArticleInput({ ...draft, cover }).coverKey).toBe(expectedKey);
});
