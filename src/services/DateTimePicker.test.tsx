import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NOW } from '@test/factories';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 0, 5);

beforeEach(() => jest.clearAllMocks());

function createPicker({ onChange = jest.fn(), onClose = jest.fn() } = {}) {
  return (
    <DateTimePicker
      mode="date"
      value={NOW}
      maximumDate={NOW}
      onChange={onChange}
      onClose={onClose}
    />
  );
}

function pickDate(date) {
  const options =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.root.props;
  options.onValueChange({}, date);
}

test('a picked date is reported', () => {
  const onChange = jest.fn();
  render(createPicker({ onChange }));

  pickDate(PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

test('picking closes the picker on Android only', () => {
  const onClose = jest.fn();
  render(createPicker({ onClose }));

  pickDate(PICKED_DATE);

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test('a re-render does not open the Android dialog again', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
