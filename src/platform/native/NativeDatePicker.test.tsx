import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDatePicker } from './NativeDatePicker';

// The library's JavaScript runs; only its native view and module are replaced.
jest.mock('react-native-date-picker/src/modules', () => ({
  getNativeComponent: () => 'RNDatePicker',
  getNativeModule: () => ({ addListener: jest.fn(), removeListeners: jest.fn() }),
}));

function renderPicker(props) {
  render(<NativeDatePicker accessibilityLabel="When" onSpinningChange={jest.fn()} {...props} />);
  return screen.getByLabelText('When');
}

test.each([
  ['time', '02:30', '2000-01-01T02:30:00.000Z'],
  ['date', '2026-03-08', '2026-03-08T12:00:00.000Z'],
])('shows the %s %s on wheels in UTC', (mode, value, date) => {
  expect(renderPicker({ mode, value }).props).toMatchObject({ date, timeZoneOffsetInMinutes: '0' });
});

test.each([
  ['time', '08:00', '00:15'],
  ['date', '2026-03-01', '2026-03-08'],
])("reports a %s without applying the phone's zone", (mode, value, expected) => {
  const onChange = jest.fn();
  const nativeEvent = { timestamp: Date.parse('2026-03-08T00:15:00Z') };
  fireEvent(renderPicker({ mode, value, onChange }), 'change', { nativeEvent });
  expect(onChange).toHaveBeenCalledWith(expected);
});
