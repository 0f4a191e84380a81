import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { apiMock } from '../../../test/apiMock';
import { buildMedia } from '../../../test/factories/posts';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { FormImageField } from './FormImageField';
import { FormScreen } from './FormScreen';

const media = buildMedia();
const cover = { key: media.key, url: media.url };
const saveCover = jest.fn();

function CoverForm() {
  const form = useForm({ defaultValues: { cover: null } });
  return (
    <FormScreen title="Article" form={form} onSubmit={saveCover}>
      <FormImageField control={form.control} name="cover" label="Cover" />
    </FormScreen>
  );
}

async function startUpload(transferStatus) {
  signInAsFan({ role: 'editor' });
  apiMock.onPost('/media/uploads').reply(201, { key: cover.key, uploadUrl: cover.url });
  apiMock.onPost(/confirm$/).reply(200, media);
  const { mediaFiles } = (await renderScreen(CoverForm)).adapters;
  mediaFiles.pickFiles.mockResolvedValue([
    { name: 'cover.jpg', contentType: 'image/jpeg', byteCount: 1 },
  ]);
  mediaFiles.putFile.mockReturnValue(transferStatus);
  fireEvent.press(screen.getByRole('button', { name: 'Add cover' }));
}

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save' });
}

test('Save is disabled during an upload', async () => {
  await startUpload(new Promise(() => {}));

  await waitFor(() => expect(getSaveButton()).toBeDisabled());
});

test('a finished upload is submitted', async () => {
  saveCover.mockResolvedValue(undefined);
  await startUpload(Promise.resolve(200));
  await screen.findByRole('button', { name: 'Change cover' });
  await waitFor(() => expect(getSaveButton()).toBeEnabled());

  fireEvent.press(getSaveButton());

  await waitFor(() => expect(saveCover).toHaveBeenCalledWith({ cover }));
});
