import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const defaultProps = {isOpen: true, value: '2027-03-01', confirmLabel: 'OK', cancelLabel: 'Cancel'};

function renderPicker(platformName, props) {
  jest.replaceProperty(Platform, 'OS', platformName);
  const onConfirm = jest.fn();
  render(<DatePicker {...defaultProps} onConfirm={onConfirm} {...props} />);
  return {onConfirm};
}

beforeEach(() => jest.clearAllMocks());

test('opens the Android dialog on the local calendar day', () => {
  renderPicker('android');
  expect(DateTimePickerAndroid.open.mock.lastCall[0].value).toEqual(new Date(2027, 2, 1));
});

test('confirms the local calendar day on Android', () => {
  const {onConfirm} = renderPicker('android');
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 5, 23, 30));
  expect(onConfirm).toHaveBeenCalledWith('2027-03-05');
});

test('cancels when the Android dialog fails to open', () => {
  const onCancel = jest.fn();
  renderPicker('android', {onCancel});
  DateTimePickerAndroid.open.mock.lastCall[0].onError(new Error('No activity'));
  expect(onCancel).toHaveBeenCalled();
});

test('does not reopen the Android dialog when its parent renders', () => {
  renderPicker('android');
  screen.rerender(<DatePicker {...defaultProps} onConfirm={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('confirms the selected day on iOS', () => {
  const {onConfirm} = renderPicker('ios');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 2, 5));
  fireEvent.press(screen.getByRole('button', {name: 'OK'}));
  expect(onConfirm).toHaveBeenCalledWith('2027-03-05');
});

test('confirms no day before minimumDate on iOS', () => {
  const {onConfirm} = renderPicker('ios', {minimumDate: '2027-03-10'});
  fireEvent.press(screen.getByRole('button', {name: 'OK'}));
  expect(onConfirm).toHaveBeenCalledWith('2027-03-10');
});
