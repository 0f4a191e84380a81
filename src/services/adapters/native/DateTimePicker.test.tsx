import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { themes } from '../../../theme';
import { DateTimePicker } from './DateTimePicker';

const value = new Date(2027, 2, 12);
const chosenDate = new Date(2027, 2, 19);
const onChange = jest.fn();

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <DateTimePicker
      mode="date"
      label="Date"
      value={value}
      theme={themes.light}
      onChange={onChange}
    />,
  );
}

afterEach(() => jest.restoreAllMocks());

test('iOS reports the date of the inline picker', () => {
  renderPicker('ios');

  fireEvent(screen.getByLabelText('Date'), 'change', {
    nativeEvent: { timestamp: chosenDate.getTime() },
  });

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});

test('Android reports the date of the dialog', () => {
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, chosenDate));
  renderPicker('android');

  fireEvent.press(screen.getByRole('button', { name: 'Date, Mar 12, 2027' }));

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
