import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { renderScreen } from '../../../test/renderScreen';
import { TextField } from './TextField';

async function renderField(props) {
  await renderScreen(() => <TextField label="Name" value="" {...props} />);
  return screen.getByLabelText('Name');
}

test('the Next key moves the focus to the next input', async () => {
  const input = await renderField({ enterKeyHint: 'next' });

  fireEvent(input, 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test('the error is the accessibility hint of the input', async () => {
  const input = await renderField({ error: 'Enter a name' });

  expect(input).toHaveProp('accessibilityHint', 'Enter a name');
});
