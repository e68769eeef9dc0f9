import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceDateTimePicker } from '../dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE_MS = Date.parse('2027-01-12T07:42:00Z');

/** Renders the picker and returns the options that the library received. */
function openPicker(onChange = jest.fn()) {
  const { Picker } = createDeviceDateTimePicker();
  render(
    <Picker
      mode="time"
      valueMs={VALUE_MS}
      language="de"
      uses24HourClock
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );
  const nativePicker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open : NativeDateTimePicker;
  return nativePicker.mock.lastCall[0];
}

it('shows the wall-clock time by running the picker in UTC', () => {
  expect(openPicker()).toMatchObject({
    mode: 'time',
    value: new Date(VALUE_MS),
    timeZoneName: 'UTC',
  });
});

it('reports the picked value', () => {
  const onChange = jest.fn();

  openPicker(onChange).onValueChange({}, new Date('2027-01-12T20:15:00Z'));

  expect(onChange).toHaveBeenCalledWith(Date.parse('2027-01-12T20:15:00Z'));
});
