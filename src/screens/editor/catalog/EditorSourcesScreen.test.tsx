import { screen } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../../test/apiMock';
import { buildSource } from '../../../../test/factories/sources';
import { renderScreen } from '../../../../test/renderScreen';
import { EditorSourcesScreen } from './EditorSourcesScreen';

test('a failing source shows the reason', async () => {
  const source = buildSource({ status: 'failing', lastErrorCode: 'source_timeout' });
  apiMock.onGet('/editor/sources').reply(200, buildPage([source]));

  await renderScreen(EditorSourcesScreen);

  expect(await screen.findByText('The site took too long to answer.')).toBeOnTheScreen();
});

test('the route parameter selects the first filter', async () => {
  apiMock.onGet('/editor/sources').reply(200, buildPage([]));

  await renderScreen(EditorSourcesScreen, { params: { status: 'failing' } });

  await screen.findByText('Every source is working');
  expect(apiMock.history.get[0].params.status).toBe('failing');
});
