import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock } from '../../../../test/apiMock';
import { buildSource } from '../../../../test/factories/sources';
import { renderScreen } from '../../../../test/renderScreen';
import { EditorSourceFormScreen } from './EditorSourceFormScreen';

const emptyPreview = {
  suggestedName: 'Night Owl',
  shouldIgnoreEngagement: false,
  entryCount: 0,
  entries: [],
};

function requestPreview(url = 'night-owl.example/feed.xml') {
  fireEvent.changeText(screen.getByLabelText('Feed address'), url);
  fireEvent.press(screen.getByRole('button', { name: 'Preview' }));
}

test.each([
  { typedName: '', expected: 'Night Owl' },
  { typedName: 'Owl', expected: 'Owl' },
])('after a preview, the name $typedName is $expected', async ({ typedName, expected }) => {
  apiMock.onGet('/editor/source-preview').reply(200, emptyPreview);
  await renderScreen(EditorSourceFormScreen, { params: {} });
  fireEvent.changeText(screen.getByLabelText('Name'), typedName);

  requestPreview();

  await screen.findByText('0 items found');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(expected);
});

test('a failed preview shows the reason', async () => {
  apiMock.onGet('/editor/source-preview').reply(422, { code: 'source_not_a_feed', message: '' });
  await renderScreen(EditorSourceFormScreen, { params: {} });

  requestPreview();

  expect(await screen.findByText('This address isn’t an RSS or Atom feed.')).toBeOnTheScreen();
});

test('an invalid address is not sent', async () => {
  await renderScreen(EditorSourceFormScreen, { params: {} });

  requestPreview('two words');

  await screen.findByText('Enter a web address');
  expect(apiMock.history.get.map(request => request.url)).not.toContain('/editor/source-preview');
});

test('saving a paused source keeps it paused', async () => {
  const source = buildSource({ status: 'paused' });
  apiMock.onAny(`/editor/sources/${source.id}`).reply(200, source);
  await renderScreen(EditorSourceFormScreen, { params: { sourceId: source.id } });

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  await screen.findByText('Source saved');
  expect(JSON.parse(apiMock.history.put[0].data).isPaused).toBe(true);
});
