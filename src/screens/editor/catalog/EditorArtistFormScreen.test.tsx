import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../../test/apiMock';
import { buildArtist } from '../../../../test/factories/artists';
import { getCurrentRoute, renderScreen } from '../../../../test/renderScreen';
import { signInAsFan } from '../../../../test/session';
import { EditorArtistFormScreen } from './EditorArtistFormScreen';

function buildMember(name, id) {
  return { id, name, koreanName: null, aliases: [], birthDate: null, soloArtistId: null };
}

const momo = buildMember('Momo', '00000000-0000-4000-8000-000000000001');
const sana = buildMember('Sana', '00000000-0000-4000-8000-000000000002');
const artist = buildArtist({
  imageUrl: 'https://media.example/twice.jpg',
  archivedAt: null,
  debutDate: null,
  birthDate: null,
  members: [momo, sana],
});

async function renderForm(artistId?) {
  signInAsFan({ role: 'editor' });
  apiMock.onGet('/editor/artists/twice').reply(200, artist);
  apiMock.onPut('/editor/artists/twice').reply(200, artist);
  await renderScreen(EditorArtistFormScreen, { params: { artistId } });
  await screen.findByLabelText('Name');
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function saveAndGetBody() {
  pressButton('Save');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
  return JSON.parse(apiMock.history.put[0].data);
}

test('other names are split at commas', async () => {
  await renderForm('twice');

  fireEvent.changeText(screen.getByLabelText('Other names'), ' Teudoongie, 트둥이 ,');

  expect((await saveAndGetBody()).aliases).toEqual(['Teudoongie', '트둥이']);
});

test('a preset sets both colors', async () => {
  await renderForm('twice');

  fireEvent.press(screen.getByRole('radio', { name: 'Jade' }));

  expect(await saveAndGetBody()).toMatchObject({
    primaryColor: '#A8E693',
    secondaryColor: '#0F766E',
  });
});

test('a color without # is accepted', async () => {
  await renderForm('twice');

  fireEvent.changeText(screen.getByLabelText('Deep color'), '0F766E');

  expect((await saveAndGetBody()).secondaryColor).toBe('#0F766E');
});

test('the music catalog id is extracted from a URL', async () => {
  const id = '8da127cc-c432-418f-b356-ef36210d82ac';
  await renderForm('twice');

  fireEvent.changeText(
    screen.getByLabelText('Music catalog ID'),
    `https://catalog.example/artist/${id}`,
  );

  expect((await saveAndGetBody()).musicCatalogId).toBe(id);
});

test('an unchanged photo sends no imageKey', async () => {
  await renderForm('twice');

  expect(await saveAndGetBody()).not.toHaveProperty('imageKey');
});

test.each([
  ['Momo', [sana]],
  ['Sana', [momo]],
])('removing %s keeps the other member', async (name, expected) => {
  await renderForm('twice');

  pressButton(name);
  pressButton('Remove member');

  expect((await saveAndGetBody()).members).toEqual(expected);
});

test('a collapsed member expands to show its error', async () => {
  await renderForm('twice');
  pressButton('Add member');
  pressButton('New member');

  pressButton('Save');

  expect(await screen.findByText('Enter the member’s stage name')).toBeOnTheScreen();
});

test('a duplicate name is explained', async () => {
  await renderForm();
  apiMock.onPost('/editor/artists').reply(409, { code: 'artist_already_exists', message: '' });
  fireEvent.changeText(screen.getByLabelText('Name'), 'TWICE');

  pressButton('Save');

  expect(await screen.findByText(/already exists/)).toBeOnTheScreen();
});
