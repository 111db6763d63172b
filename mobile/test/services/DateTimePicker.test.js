import '../../src/i18n';

import NativePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {DateTimePicker} from '../../src/services/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

function renderPicker(props) {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(<DateTimePicker isVisible mode="date" value="2027-03-06" {...handlers} {...props} />);
  return handlers;
}

function getNativePicker() {
  return screen.UNSAFE_getByType(NativePicker);
}

// Android's dialog has its own buttons, and reports them as change events.
function confirmPicker(date = getNativePicker().props.value) {
  fireEvent(getNativePicker(), 'change', {type: 'set'}, date);
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  }
}

function dismissPicker() {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  } else {
    fireEvent(getNativePicker(), 'change', {type: 'dismissed'});
  }
}

test('shows no picker until it is visible', () => {
  renderPicker({isVisible: false});

  expect(screen.UNSAFE_queryByType(NativePicker)).toBeNull();
});

test.each([
  ['date', '2027-03-06'],
  ['time', '00:05'],
  ['time', '23:30'],
])('confirms the unchanged %s %s', (mode, value) => {
  const {onConfirm} = renderPicker({mode, value});

  confirmPicker();

  expect(onConfirm).toHaveBeenCalledWith(value);
});

test.each([
  ['date', '2027-04-01'],
  ['time', '07:05'],
])("confirms a chosen %s in the phone's timezone", (mode, expectedValue) => {
  const {onConfirm} = renderPicker({mode, value: mode === 'date' ? '2027-03-06' : '16:00'});

  confirmPicker(new Date(2027, 3, 1, 7, 5));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

test('limits the picker to minimumDate', () => {
  renderPicker({minimumDate: '2027-03-01'});

  expect(getNativePicker().props.minimumDate.toDateString()).toBe('Mon Mar 01 2027');
});

test('starts at minimumDate when the value is earlier', () => {
  const {onConfirm} = renderPicker({minimumDate: '2027-03-10'});

  confirmPicker();

  expect(onConfirm).toHaveBeenCalledWith('2027-03-10');
});

test('cancels when the user dismisses the picker', () => {
  const {onCancel} = renderPicker();

  dismissPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
