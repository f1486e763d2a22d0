import { TextInput } from 'react-native';

/** Pick a value with `fireEvent.changeText(screen.getByTestId('date-picker'), '06:00')`. */
export function FakeDatePicker({ value, onChange }) {
  return <TextInput testID="date-picker" value={value} onChangeText={onChange} />;
}
