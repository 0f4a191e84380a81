import { fireEventAsync, screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { ProfileFormScreen } from './ProfileFormScreen';

const HEART_ON_FIRE = '❤️‍🔥';

beforeEach(async () => {
  apiMock.onPatch('/me').reply(200, signInAsFan({ avatarUrl: 'https://media.example/a.jpg' }));
  await renderScreen(ProfileFormScreen);
  await screen.findByLabelText('Bio');
});

async function saveBio(bio: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Bio'), bio);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
}

function getSavedChanges() {
  return JSON.parse(apiMock.history.patch[0].data);
}

test('a bio of 160 emoji is saved', async () => {
  await saveBio(HEART_ON_FIRE.repeat(160));

  expect(getSavedChanges().bio).toBe(HEART_ON_FIRE.repeat(160));
});

test('a bio of 161 emoji is rejected without a request', async () => {
  await saveBio(HEART_ON_FIRE.repeat(161));

  expect(screen.getByText('Keep it to 160 characters')).toBeOnTheScreen();
  expect(apiMock.history.patch).toHaveLength(0);
});

test('an unchanged photo is not part of the request', async () => {
  await saveBio('ONCE since 2015');

  expect(getSavedChanges()).not.toHaveProperty('avatarKey');
});

test('a removed photo is sent as a null key', async () => {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Remove photo' }));

  await saveBio('');

  expect(getSavedChanges().avatarKey).toBeNull();
});
