import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { CodedError } from '../../services/api/errors';
import { createTextSchema } from '../../utils/textLength';
import { FormScreen } from './FormScreen';
import { FormTextField } from './FormTextField';

const schema = z.object({ title: createTextSchema(10, 'Add a title') });
const saveTitle = jest.fn();

function TitleForm() {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { title: '' } });
  return (
    <FormScreen title="Article" form={form} onSubmit={saveTitle}>
      <FormTextField control={form.control} name="title" label="Title" />
    </FormScreen>
  );
}

async function fillAndPress(title, buttonName) {
  await renderScreen(TitleForm);
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

test('an invalid field shows its error', async () => {
  await fillAndPress('', 'Save');

  expect(await screen.findByText('Add a title')).toBeOnTheScreen();
});

test('a successful submit closes the screen', async () => {
  saveTitle.mockResolvedValue(undefined);

  await fillAndPress('Encore', 'Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
});

test('a failed submit keeps the input', async () => {
  saveTitle.mockRejectedValue(new CodedError('unreachable'));

  await fillAndPress('Encore', 'Save');

  await screen.findByText('Check your connection and try again.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Encore');
});

test('going back with unsaved input requests confirmation', async () => {
  await fillAndPress('Encore', 'Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
