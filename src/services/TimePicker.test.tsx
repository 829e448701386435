import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceTimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2026, 5, 1, 7, 5);

function renderPicker() {
  const props = { time: '19:30', is24Hour: false, onChange: jest.fn(), onClose: jest.fn() };
  render(<DeviceTimePicker {...props} />);
  return props;
}

const getHourAndMinute = (date) => [date.getHours(), date.getMinutes()];

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  describe('the inline spinner', () => {
    const getSpinner = () => screen.UNSAFE_getByType(DateTimePicker);

    it('shows time as a local time', () => {
      renderPicker();

      expect(getHourAndMinute(getSpinner().props.value)).toEqual([19, 30]);
    });

    it('reports a change as HH:MM and stays open', () => {
      const { onChange, onClose } = renderPicker();

      fireEvent(getSpinner(), 'valueChange', {}, SELECTED_DATE);

      expect(onChange.mock.calls).toEqual([['07:05']]);
      expect(onClose).not.toHaveBeenCalled();
    });
  });
}

if (Platform.OS === 'android') {
  describe('the system dialog', () => {
    const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

    it('opens with time and is24Hour', () => {
      renderPicker();

      expect(getDialogOptions()).toMatchObject({ mode: 'time', is24Hour: false });
      expect(getHourAndMinute(getDialogOptions().value)).toEqual([19, 30]);
    });

    it('reports a confirmed time as HH:MM and closes', () => {
      const { onChange, onClose } = renderPicker();

      getDialogOptions().onValueChange({}, SELECTED_DATE);

      expect(onChange.mock.calls).toEqual([['07:05']]);
      expect(onClose).toHaveBeenCalledTimes(1);
    });

    it.each(['onDismiss', 'onError'])('closes without a change after %s', (callbackName) => {
      const { onChange, onClose } = renderPicker();

      getDialogOptions()[callbackName]();

      expect(onChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('does not reopen when its callbacks change', () => {
      const props = renderPicker();

      screen.rerender(<DeviceTimePicker {...props} onChange={jest.fn()} onClose={jest.fn()} />);

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it('calls the onChange of the latest render', () => {
      const props = renderPicker();
      const latestOnChange = jest.fn();
      screen.rerender(<DeviceTimePicker {...props} onChange={latestOnChange} />);

      getDialogOptions().onValueChange({}, SELECTED_DATE);

      expect(latestOnChange).toHaveBeenCalledWith('07:05');
    });

    it('is dismissed on unmount', () => {
      renderPicker();

      screen.unmount();

      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    });
  });
}
